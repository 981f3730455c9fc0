{% extends "layouts/console.html" %}
{% import "macros/forms.html" as forms with context %}
{% block title %}{{ product|localized("name") if product else _("New product") }}{% endblock %}
{% block subheading %}{{ _("Submitted applications keep the name and maximum APR that the customer saw.") }}{% endblock %}

{% block content %}
<script type="module" src="/static/js/store-warning.js"></script>
{% if form.status_code == 409 %}
  <p><a href="{{ request.url.path }}" target="_blank">{{ _("Open the saved product in a new tab") }}</a></p>
{% endif %}
{% call forms.post_form() %}
  {% if product %}{{ forms.version_field(form, product) }}{% endif %}
  <div class="columns equal">
    {% call ui.card(_("Product")) %}
      <div class="field-grid">
        {{ forms.field(form.name_lo, lang="lo") }}
        {{ forms.field(form.name_en, lang="en") }}
        {{ forms.field(form.min_amount) }}
        {{ forms.field(form.max_amount) }}
        {{ forms.field(form.min_term_months) }}
        {{ forms.field(form.max_term_months) }}
        {{ forms.field(form.category) }}
        {{ forms.field(form.max_apr) }}
      </div>
      <div id="store-warning" role="alert" hidden data-max-apr="{{ store_policy.MAX_APR }}"
        data-min-term-months="{{ store_policy.MIN_TERM_MONTHS }}">
        {% include "products/store_warning.html" %}
      </div>
      {{ forms.checkbox(form.active) }}
    {% endcall %}
    {% call ui.card(_("Representative example")) %}
      <div class="field-grid">
        {{ forms.field(form.example_amount) }}
        {{ forms.field(form.example_term) }}
        {{ forms.field(form.example_monthly) }}
        {{ forms.field(form.example_fees) }}
      </div>
      {{ forms.field(form.example_total) }}
    {% endcall %}
  </div>
  <div class="row">
    <button class="button filled">{{ _("Save product") }}</button>
    <a class="button" href="/console/products">{{ _("Cancel") }}</a>
  </div>
{% endcall %}
{% endblock %}
