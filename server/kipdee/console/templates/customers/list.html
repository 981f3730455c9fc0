{% extends "layouts/list.html" %}
{% import "macros/customers.html" as customer_ui with context %}
{% block title %}{{ _("Customers") }}{% endblock %}
{% block subheading %}{{ _("Everyone who has registered in the app, newest first.") }}{% endblock %}

{% block table %}
{% call lists.table([_("Customer"), _("Registered"), _("Document"), _("Identity check")]) %}
  {% for user_id in page.items %}
    {% set customer = customers[user_id] %}
    <tr>
      {{ customer_ui.cell(customer, "/console/customers/" ~ user_id) }}
      {{ lists.time_cell(customer.user.created_at) }}
      {% if customer.profile %}
        {{ customer_ui.document_cell(customer.profile.document) }}
        <td>{{ ui.status_badge(customer.profile.status) }}</td>
      {% else %}
        <td class="muted">–</td>
        <td>{{ ui.badge("neutral", "minus-circle-outline", _("None on record")) }}</td>
      {% endif %}
    </tr>
  {% endfor %}
{% endcall %}
{% endblock %}
