{% extends "layouts/list.html" %}
{% import "macros/customers.html" as customer_ui with context %}
{% import "macros/records.html" as records with context %}
{% block title %}{{ _("Collateral") }}{% endblock %}
{% block subheading %}{{ _("Oldest first. An item comes back here when the customer edits it.") }}{% endblock %}

{% block table %}
{% call lists.table([_("Item"), _("Customer"), _("Estimated value"), _("Last change"), _("Status")], [_("Estimated value")]) %}
  {% for item in page.items %}
    <tr>
      {{ records.collateral_cell(item) }}
      {{ customer_ui.cell(customers[item.user_id]) }}
      <td class="numeric">{{ item.estimated_value|money }}</td>
      {{ lists.time_cell(item.updated_at, is_waiting=item.status == "unverified") }}
      <td>{{ ui.status_badge(item.status) }}</td>
    </tr>
  {% endfor %}
{% endcall %}
{% endblock %}
