{% extends "layouts/console.html" %}
{% import "macros/customers.html" as customer_ui with context %}
{% block title %}{{ _("Same document number") }}{% endblock %}
{% block subheading %}{{ _("Members of one household can share a family book. Other documents belong to one person.") }}{% endblock %}

{% block header_actions %}
<a class="button compact" href="/console/kyc/{{ profile.id }}">{{ ui.icon("arrow-left") }}{{ _("Back to the review") }}</a>
{% endblock %}

{% block content %}
<div class="columns equal">
  {% for customer in customers %}
    <div class="card stack">
      <div class="row spread">
        <h2>{{ customer_ui.link(customer) }}</h2>
        {{ ui.status_badge(customer.profile.status) }}
      </div>
      {{ customer_ui.document_viewer(customer.profile.document) }}
      {{ customer_ui.kyc_details(customer) }}
    </div>
  {% endfor %}
</div>
{% endblock %}
