{% extends "layouts/list.html" %}
{% import "macros/customers.html" as customer_ui with context %}
{% block title %}{{ _("Deletion requests") }}{% endblock %}
{% block subheading %}{{ _("Oldest first. Open a request to see what is erased and what is kept.") }}{% endblock %}

{% block table %}
{% call lists.table([_("Customer"), _("Date submitted"), _("Status")]) %}
  {% for item in page.items %}
    <tr>
      {{ customer_ui.cell(customers[item.user_id], "/console/deletion-requests/" ~ item.id) }}
      {{ lists.time_cell(item.created_at, is_waiting=item.status == "open") }}
      <td>{{ ui.status_badge(item.status) }}</td>
    </tr>
  {% endfor %}
{% endcall %}
{% endblock %}
