{% extends "layouts/console.html" %}
{% import "macros/customers.html" as customer_ui with context %}
{% import "macros/forms.html" as forms with context %}
{% import "macros/records.html" as records with context %}
{% from "macros/photos.html" import photo_viewer with context %}
{% block title %}{{ _("Collateral") }}{% endblock %}
{% block heading %}{{ item.description }}{% endblock %}
{% block subheading %}{{ item.type|label }} · {{ _("added %(time)s", time=item.created_at|time) }}{% endblock %}

{% block header_actions %}
{{ ui.status_badge(item.status) }}
{{ customer_ui.page_button(customer) }}
{% endblock %}

{% macro detail_value(name, value) %}
  {% if name in ["monthly_salary", "expected_income"] %}{{ value|money }}
  {% elif name in ["area_square_meters", "weight_grams"] %}{{ value|number }}
  {% elif name == "metal" %}{{ value|label }}
  {% elif name == "phone" %}{{ value|identifier }}
  {% else %}{{ value }}
  {% endif %}
{% endmacro %}

{% block content %}
<div class="columns">
  <div class="stack">
    <div class="card">{{ photo_viewer(item.photo_keys, range(1, item.photo_keys|length + 1)) }}</div>
    {% call ui.card(_("Applications that it backs")) %}
      {{ records.application_table(item.locking_applications) }}
    {% endcall %}
  </div>
  <div class="stack">
    {% call ui.card(_("Details")) %}
      <dl class="details">
        {{ ui.detail(_("Customer"), customer_ui.name(customer)) }}
        {{ ui.detail(_("Estimated value"), item.estimated_value|money) }}
        {% for name in detail_names %}
          {{ ui.detail(name|label, detail_value(name, item.details[name])) }}
        {% endfor %}
      </dl>
    {% endcall %}
    {% if item.status == "unverified" %}
      {% call ui.card(_("Decision")) %}
        {% call forms.post_form() %}
          {{ forms.version_field(form, item) }}
          {{ forms.field(form.note) }}
          <div class="actions">
            <button class="button tone-danger" name="action" value="reject">{{ _("Reject") }}</button>
            <button class="button filled" name="action" value="verify">{{ _("Verify") }}</button>
          </div>
        {% endcall %}
      {% endcall %}
    {% else %}
      {% call ui.card(_("Decision")) %}
        <ol class="timeline">
          {% call ui.timeline_entry(item.decided_at, item.officer_note) %}<b>{{ item.status|label }}</b>{% endcall %}
        </ol>
        <a class="button tone-primary" href="/console/collateral">{{ _("Back to the queue") }}</a>
      {% endcall %}
      {{ forms.unsaved_note(form) }}
    {% endif %}
  </div>
</div>
{% endblock %}
