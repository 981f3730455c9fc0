{% extends "layouts/console.html" %}
{% import "macros/lists.html" as lists with context %}
{% block title %}{{ _("Products") }}{% endblock %}
{% block subheading %}{{ _("Customers see the active products in the app.") }}{% endblock %}

{% block header_actions %}
<a class="button filled" href="/console/products/new">{{ ui.icon("plus") }}{{ _("New product") }}</a>
{% endblock %}

{% block content %}
{% if flagged_products %}{% include "products/store_warning.html" %}{% endif %}
<div class="card">
  {% if products %}
    {% call lists.table([_("Product"), _("Amount"), _("Term"), _("Maximum APR"), _("Status")], [_("Amount"), _("Maximum APR")]) %}
      {% for product in products %}
        <tr>
          <td>
            <a class="row-link" href="/console/products/{{ product.id }}">{{ product|localized("name") }}</a>
            <small>{{ product.category|label }}</small>
          </td>
          <td class="numeric">{{ product.min_amount|number }} – {{ product.max_amount|money }}</td>
          <td class="nowrap">{{ product.min_term_months }} – {{ ui.months(product.max_term_months) }}</td>
          <td class="numeric">{{ product.max_apr|apr }}</td>
          <td>
            {{ ui.active_badge(product.active) }}
            {% if product in flagged_products %}{{ ui.badge("warning", "alert-outline", _("Breaks store rules")) }}{% endif %}
          </td>
        </tr>
      {% endfor %}
    {% endcall %}
  {% else %}
    {{ ui.empty_state("cash-multiple", _("No products yet"), _("Customers cannot apply until you create a product.")) }}
  {% endif %}
</div>
{% endblock %}
