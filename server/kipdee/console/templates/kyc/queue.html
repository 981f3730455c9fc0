{% extends "layouts/list.html" %}
{% import "macros/customers.html" as customer_ui with context %}
{% block title %}{{ _("Identity checks") }}{% endblock %}
{% block subheading %}{{ _("Oldest first. A customer cannot apply until you approve their identity.") }}{% endblock %}

{% block table %}
{% set query = "?" ~ {"search": search.text}|urlencode if search.text else "" %}
{% call lists.table([_("Customer"), _("Type"), _("Document"), _("Date submitted"), _("Status")]) %}
  {% for user_id in page.items %}
    {% set profile = customers[user_id].profile %}
    <tr>
      {{ customer_ui.cell(customers[user_id], "/console/kyc/" ~ profile.id ~ query) }}
      <td>{{ profile.kind|label }}</td>
      {{ customer_ui.document_cell(profile.document) }}
      {{ lists.time_cell(profile.submitted_at, is_waiting=profile.status == "pending") }}
      <td>{{ ui.status_badge(profile.status) }}</td>
    </tr>
  {% endfor %}
{% endcall %}
{% endblock %}
