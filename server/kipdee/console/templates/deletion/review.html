{% extends "layouts/console.html" %}
{% import "macros/customers.html" as customer_ui with context %}
{% import "macros/forms.html" as forms with context %}
{% import "macros/records.html" as records with context %}
{% block title %}{{ _("Deletion request") }}{% endblock %}

{% block subheading %}
{{ customer_ui.name(customer) }} · {{ _("submitted %(time)s", time=deletion_request.created_at|time) }}
{% endblock %}

{% block header_actions %}
{{ ui.status_badge(deletion_request.status) }}
{{ customer_ui.page_button(customer) }}
{% endblock %}

{% macro kept_records() %}
  {% call ui.card(_("What is kept")) %}
    {% if plan.kept_applications %}
      <p class="muted">{{ _("Anti-money-laundering law requires these loans, their collateral and the identity record, with their photos, to be kept for 10 years.") }}</p>
      {{ records.application_table(plan.kept_applications) }}
      {{ records.collateral_table(plan.kept_collateral) }}
    {% else %}
      <p class="muted">{{ _("Nothing personal, because this customer has no approved or disbursed loan. The audit log keeps only record ids.") }}</p>
    {% endif %}
  {% endcall %}
{% endmacro %}

{% block content %}
{% if deletion_request.status == "done" %}
  {% call ui.banner("primary") %}
    {{ _("This account was closed on %(time)s.", time=deletion_request.completed_at|time) }}
  {% endcall %}
  {{ kept_records() }}
{% else %}
  <div class="columns">
    <div class="stack">
      {% call ui.card(_("What is erased")) %}
        <dl class="details">
          {{ ui.detail(_("Sign-in details and activity"), customer_ui.identifier(customer)) }}
          {{ ui.detail(_("Identity records"), plan.is_kyc_erased|int) }}
          {{ ui.detail(_("Applications and drafts"), plan.erased_applications|length) }}
          {{ ui.detail(_("Collateral"), plan.erased_collateral|length) }}
          {{ ui.detail(_("Photos"), plan.erased_photo_keys|length) }}
        </dl>
      {% endcall %}
      {{ kept_records() }}
    </div>
    {% if plan.undecided_applications %}
      {% call ui.card(_("Complete the request")) %}
        {% call ui.banner("warning") %}{{ _("Decide this customer’s open applications first.") }}{% endcall %}
        {% for application in plan.undecided_applications %}
          <div class="row spread">{{ records.application_link(application) }}{{ ui.status_badge(application.status) }}</div>
        {% endfor %}
      {% endcall %}
    {% else %}
      {% call ui.card(_("Complete the request")) %}
        <p class="muted">{{ _("The account closes, the customer gets a confirmation, and the phone number or email can register again.") }}</p>
        {% call forms.post_form() %}
          {{ forms.checkbox(form.is_confirmed) }}
          <button class="button filled destructive">{{ _("Erase data and close account") }}</button>
        {% endcall %}
      {% endcall %}
    {% endif %}
  </div>
{% endif %}
{% endblock %}
