{% import "macros/lists.html" as lists with context %}
{% import "macros/ui.html" as ui with context %}

{% macro terms(amount, term_months, apr) -%}
  {{ amount|money }} · {{ ui.months(term_months) }} · {{ apr|apr }}&nbsp;APR
{%- endmacro %}

{% macro approved_terms(record) -%}
  {{ terms(record.approved_amount, record.approved_term_months, record.approved_apr) }}
{%- endmacro %}

{% macro application_link(application) -%}
  <a href="/console/applications/{{ application.id }}">{{ application.reference }}</a>
{%- endmacro %}

{% macro application_cell(application) %}
  <td>
    <a class="row-link nowrap" href="/console/applications/{{ application.id }}">{{ application.reference }}</a>
    <small>{{ application|localized("product_name") }}</small>
  </td>
{% endmacro %}

{% macro amount_cell(application) %}
  <td class="numeric">
    {{ (application.approved_amount or application.amount)|money }}
    <small>{{ ui.months(application.approved_term_months or application.term_months) }}</small>
  </td>
{% endmacro %}

{% macro collateral_cell(item) %}
  <td>
    <a class="row-link" href="/console/collateral/{{ item.id }}">{{ item.description }}</a>
    <small>{{ item.type|label }}</small>
  </td>
{% endmacro %}

{% macro application_table(applications) %}
  {% if applications %}
    {% call lists.table([_("Application"), _("Date"), _("Amount"), _("Status")], [_("Amount")]) %}
      {% for application in applications %}
        <tr>
          {{ application_cell(application) }}
          <td>{{ application.submitted_at|time(pattern="d MMMM y") }}</td>
          {{ amount_cell(application) }}
          <td>{{ ui.status_badge(application.status) }}</td>
        </tr>
      {% endfor %}
    {% endcall %}
  {% else %}
    <p class="muted">{{ _("No applications.") }}</p>
  {% endif %}
{% endmacro %}

{% macro collateral_table(items) %}
  {% if items %}
    {% call lists.table([_("Item"), _("Estimated value"), _("Status")], [_("Estimated value")]) %}
      {% for item in items %}
        <tr>
          {{ collateral_cell(item) }}
          <td class="numeric">{{ item.estimated_value|money }}</td>
          <td>{{ ui.status_badge(item.status) }}</td>
        </tr>
      {% endfor %}
    {% endcall %}
  {% else %}
    <p class="muted">{{ _("No collateral.") }}</p>
  {% endif %}
{% endmacro %}
