{% extends "layouts/console.html" %}
{% import "macros/customers.html" as customer_ui with context %}
{% import "macros/forms.html" as forms with context %}
{% block title %}{{ _("Record a deletion request") }}{% endblock %}
{% block subheading %}{{ customer_ui.name(customer) }}{% endblock %}

{% block content %}
<div class="card narrow">
  {% call forms.post_form() %}
    <p>{{ _("Use this when the customer asks by phone, by email or at a branch, after you have confirmed who they are. Nothing is erased until you complete the request.") }}</p>
    <div class="actions">
      <a class="button" href="/console/customers/{{ customer.user.id }}">{{ _("Cancel") }}</a>
      <button class="button filled">{{ _("Record the request") }}</button>
    </div>
  {% endcall %}
</div>
{% endblock %}
