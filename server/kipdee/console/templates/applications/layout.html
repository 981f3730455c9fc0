{# The header, warnings and figures of every page about one application. #}
{% extends "layouts/console.html" %}
{% import "macros/customers.html" as customer_ui with context %}
{% import "macros/forms.html" as forms with context %}
{% import "macros/records.html" as records with context %}
{% block title %}{{ application.reference }}{% endblock %}
{% block heading %}{{ application.reference }} · {{ customer_ui.name(assessment.customer) }}{% endblock %}

{% block subheading %}
{{ application|localized("product_name") }} · {{ _("submitted %(time)s", time=application.submitted_at|time) }}
{% endblock %}

{% block header_actions %}
{{ ui.status_badge(application.status) }}
{{ customer_ui.page_button(assessment.customer) }}
{% endblock %}

{% macro statistic(title, value) %}
  <div class="card statistic"><b>{{ title }}</b><strong>{{ value }}</strong><small>{{ caller() }}</small></div>
{% endmacro %}

{% block content %}
{% for item, other in assessment.shared_collateral %}
  {% call ui.banner("warning") %}
    {{ _("“%(item)s” also backs another active application:", item=item.description) }}
    {{ records.application_link(other) }} ({{ other.status|label }})
  {% endcall %}
{% endfor %}
<div class="statistics">
  {% set terms = assessment.terms %}
  {% call statistic(_("Approved amount") if application.approved_amount else _("Requested amount"), terms.approved_amount|money) %}
    {{ ui.months(terms.approved_term_months) }} · {{ terms.approved_apr|apr }} APR
  {% endcall %}
  {% call statistic(_("Indicative monthly repayment"), assessment.monthly_payment|money) %}
    {% if assessment.payment_to_income_ratio is none %}
      {{ _("The customer declared no income") }}
    {% else %}
      {{ _("%(ratio)s of monthly income", ratio=assessment.payment_to_income_ratio|ratio) }}
    {% endif %}
  {% endcall %}
  {% call statistic(_("Collateral value"), assessment.collateral_value|money) %}
    {{ _("%(ratio)s of the amount", ratio=assessment.collateral_to_amount_ratio|ratio) }}
    · {{ _("%(amount)s verified", amount=assessment.verified_collateral_value|money) }}
  {% endcall %}
</div>
<div class="columns">
  <div class="stack">
    {% call ui.card(_("Request")) %}
      <dl class="details">
        {{ ui.detail(_("Requested, at the maximum APR"), records.terms(application.amount, application.term_months, application.max_apr)) }}
        {% if application.approved_amount %}{{ ui.detail(_("Final terms"), records.approved_terms(application)) }}{% endif %}
        {% if application.rejection_reason %}{{ ui.detail(_("Rejection reason"), application.rejection_reason|label) }}{% endif %}
        {{ ui.detail(_("Purpose"), application.purpose_category|label) }}
      </dl>
      <blockquote>{{ application.purpose_text }}</blockquote>
    {% endcall %}
    {% call ui.card(_("Customer")) %}
      <dl class="details">
        {{ customer_ui.income_details(assessment.customer.profile) }}
        {{ ui.detail(_("Address"), assessment.customer.profile.fields.address|address) }}
        {{ customer_ui.contact_details(assessment.customer) }}
      </dl>
    {% endcall %}
    {% call ui.card(_("Collateral")) %}{{ records.collateral_table(assessment.collateral) }}{% endcall %}
    {% block related_records %}{% endblock %}
  </div>
  <div class="stack">{% block decision_column %}{% endblock %}</div>
</div>
{% endblock %}
