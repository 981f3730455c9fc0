{% import "macros/ui.html" as ui with context %}
{% from "macros/photos.html" import photo_viewer with context %}

{% macro identifier(customer) -%}
  {{ customer.user.identifier|identifier if customer.user.is_active else _("Closed account") }}
{%- endmacro %}

{% macro name(customer) -%}
  {{ customer.profile.display_name if customer.profile else identifier(customer) }}
{%- endmacro %}

{% macro link(customer) -%}
  <a href="/console/customers/{{ customer.user.id }}">{{ name(customer) }}</a>
{%- endmacro %}

{% macro page_button(customer) %}
  <a class="button compact" href="/console/customers/{{ customer.user.id }}">
    {{ ui.icon("account-outline") }}{{ _("Open customer") }}
  </a>
{% endmacro %}

{# With `url`, the whole row opens it. #}
{% macro cell(customer, url=none) %}
  <td>
    {% if url %}
      <a class="row-link" href="{{ url }}">{{ name(customer) }}</a>
    {% else %}
      {{ name(customer) }}
    {% endif %}
    {% if customer.profile %}<small>{{ identifier(customer) }}</small>{% endif %}
  </td>
{% endmacro %}

{% macro document_cell(document) %}
  <td>{{ document.number }}<small>{{ document.doc_type|label }}</small></td>
{% endmacro %}

{% macro document_viewer(document) %}
  {{ photo_viewer([document.front_key, document.back_key]|select|list, [_("Front"), _("Back")]) }}
{% endmacro %}

{% macro income_details(profile) %}
  {% if profile.kind == "individual" %}
    {{ ui.detail(_("Occupation"), profile.fields.occupation|label) }}
    {{ ui.detail(_("Monthly income"), profile.fields.monthly_income|money) }}
  {% else %}
    {{ ui.detail(_("Business type"), profile.fields.business_type|label) }}
    {{ ui.detail(_("Monthly revenue"), profile.fields.monthly_revenue|money) }}
  {% endif %}
{% endmacro %}

{% macro contact_details(customer) %}
  {% set fields = customer.profile.fields %}
  {% set contact_phone = fields.get("contact_phone") or fields.get("phone") %}
  {{ ui.detail(_("Email") if customer.user.email else _("Phone"), identifier(customer)) }}
  {% if contact_phone %}{{ ui.detail(_("Contact phone"), contact_phone|identifier) }}{% endif %}
{% endmacro %}

{% macro kyc_details(customer) %}
  {% set document = customer.profile.document %}
  {% set fields = customer.profile.fields %}
  {% set expiry = document.expiry_date|date if document.expiry_date else _("no expiry") %}
  <dl class="details">
    {{ ui.detail(document.doc_type|label, document.number) }}
    {{ ui.detail(_("Valid"), document.issue_date|date ~ " – " ~ expiry) }}
    {% if customer.profile.kind == "individual" %}
      {% set date_of_birth = fields.date_of_birth|parse_date %}
      {{ ui.detail(_("Date of birth"), date_of_birth|date ~ " (" ~ date_of_birth|age ~ ")") }}
      {{ ui.detail(_("Gender"), fields.gender|label) }}
      {{ ui.detail(_("Marital status"), fields.marital_status|label) }}
    {% else %}
      {{ ui.detail(_("Owner name"), fields.owner_name) }}
      {{ ui.detail(_("Registration number"), fields.registration_number) }}
    {% endif %}
    {{ ui.detail(_("Address"), fields.address|address) }}
    {{ income_details(customer.profile) }}
    {{ contact_details(customer) }}
  </dl>
{% endmacro %}
