{% extends "applications/layout.html" %}

{% block related_records %}
{% call ui.card(_("Other applications")) %}{{ records.application_table(other_applications) }}{% endcall %}
{% endblock %}

{% block decision_column %}
{% set url = "/console/applications/" ~ application.id %}
{% if application.status == "under_review" %}
  {% call ui.card(_("Decision")) %}
    <div class="actions">
      <a class="button tone-danger" href="{{ url }}/reject">{{ _("Reject") }}</a>
      <a class="button filled" href="{{ url }}/approve">{{ _("Approve") }}</a>
    </div>
  {% endcall %}
{% elif application.status == "approved" %}
  {% call ui.card(_("Disbursement")) %}
    <div class="actions">
      <a class="button" href="{{ url }}/correct-terms">{{ _("Correct terms") }}</a>
      <a class="button filled" href="{{ url }}/disburse">{{ _("Mark disbursed") }}</a>
    </div>
  {% endcall %}
{% endif %}
<div class="card">
  {% call forms.post_form() %}
    {{ forms.version_field(form, application) }}
    {{ forms.field(form.note) }}
    <div class="actions">
      <button class="button tone-primary" name="action" value="add_note">{{ _("Add note") }}</button>
      {% if application.status == "submitted" %}
        <button class="button filled" name="action" value="start_review">{{ _("Start review") }}</button>
      {% endif %}
    </div>
  {% endcall %}
</div>
{% call ui.card(_("History")) %}
  <ol class="timeline">
    {% for entry in application.timeline|reverse %}
      {% call ui.timeline_entry(entry.created_at, entry.note) %}
        <b>{{ (entry.status if entry.kind == "status_changed" else entry.kind)|label }}</b>
        {% if entry.status == "approved" and entry.kind != "note_added" %}
          <p>{{ records.approved_terms(entry) }}</p>
        {% endif %}
      {% endcall %}
    {% endfor %}
  </ol>
{% endcall %}
{% endblock %}
