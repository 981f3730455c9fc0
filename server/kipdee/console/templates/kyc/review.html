{% extends "layouts/console.html" %}
{% import "macros/customers.html" as customer_ui with context %}
{% import "macros/forms.html" as forms with context %}
{% block title %}{{ _("Identity check") }}{% endblock %}
{% block heading %}{{ profile.display_name }}{% endblock %}

{% block flash_suffix %}{{ _("This is the next customer in the queue.") }}{% endblock %}

{% block subheading %}
{% set submission_count = profile.timeline|selectattr("status", "eq", "pending")|list|length %}
{{ profile.kind|label }} · {{ _("submitted %(time)s", time=profile.submitted_at|time) }}
{% if submission_count > 1 %} · {{ _("submission %(number)s", number=submission_count) }}{% endif %}
{% endblock %}

{% block header_actions %}
{{ ui.status_badge(profile.status) }}
{{ customer_ui.page_button(customer) }}
{% endblock %}

{% block content %}
{% if duplicates %}
  {% call ui.banner("warning") %}
    {{ _("Another customer has the same document number.") }}
    <a href="/console/kyc/{{ profile.id }}/compare">{{ _("Compare") }}</a>
  {% endcall %}
{% endif %}
<div class="columns">
  <div class="card stack">
    {{ customer_ui.document_viewer(profile.document) }}
    <h2>{{ _("History") }}</h2>
    <ol class="timeline">
      {% for entry in profile.timeline|reverse %}
        {% call ui.timeline_entry(entry.created_at, entry.note) %}
          <b>
            {% if entry.status == "pending" %}
              {{ _("Submitted") if loop.last else _("Resubmitted") }}
            {% elif entry.rejection_reason %}
              {{ entry.status|label }}: {{ entry.rejection_reason|label }}
            {% else %}
              {{ entry.status|label }}
            {% endif %}
          </b>
        {% endcall %}
      {% endfor %}
    </ol>
  </div>
  <div class="stack">
    {% call ui.card(_("Details")) %}{{ customer_ui.kyc_details(customer) }}{% endcall %}
    {% if profile.status == "pending" %}
      {% call ui.card(_("Decision")) %}
        {% call forms.post_form() %}
          {{ forms.version_field(form, profile) }}
          {{ forms.field(form.reason) }}
          {{ forms.field(form.note) }}
          <div class="actions sticky">
            <button class="button tone-danger" name="action" value="reject">{{ _("Reject") }}</button>
            <button class="button filled" name="action" value="approve">{{ _("Approve and open next") }}</button>
          </div>
        {% endcall %}
      {% endcall %}
    {% else %}
      {{ forms.unsaved_note(form) }}
    {% endif %}
  </div>
</div>
{% endblock %}
