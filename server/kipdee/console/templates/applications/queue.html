{% extends "layouts/list.html" %}
{% import "macros/customers.html" as customer_ui with context %}
{% import "macros/records.html" as records with context %}
{% block title %}{{ _("Applications") }}{% endblock %}
{% block subheading %}{{ _("Oldest first. The export holds every page of the list below.") }}{% endblock %}

{% block header_actions %}
{% if page.items %}
  <a class="button tone-primary" href="/console/applications/export?{{ {'status': status, 'search': search.text}|urlencode }}">
    {{ ui.icon("tray-arrow-down") }}{{ _("Export CSV") }}
  </a>
{% endif %}
{% endblock %}

{% block table %}
{% call lists.table([_("Application"), _("Customer"), _("Amount"), _("Date submitted"), _("Status")], [_("Amount")]) %}
  {% for application in page.items %}
    <tr>
      {{ records.application_cell(application) }}
      {{ customer_ui.cell(customers[application.user_id]) }}
      {{ records.amount_cell(application) }}
      {{ lists.time_cell(application.submitted_at, is_waiting=application.status in undecided_statuses) }}
      <td>{{ ui.status_badge(application.status) }}</td>
    </tr>
  {% endfor %}
{% endcall %}
{% endblock %}
