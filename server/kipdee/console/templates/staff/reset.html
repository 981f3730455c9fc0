{% extends "layouts/console.html" %}
{% import "macros/forms.html" as forms with context %}
{% block title %}{{ _("Reset password and authenticator") }}{% endblock %}
{% block subheading %}{{ member.name }} · {{ member.email }}{% endblock %}

{% block content %}
<div class="card narrow">
  {% call forms.post_form() %}
    <p>{{ _("They are signed out everywhere, and their current password and authenticator stop working. Confirm who is asking before you continue.") }}</p>
    <div class="actions">
      <a class="button" href="/console/staff/{{ member.id }}">{{ _("Cancel") }}</a>
      <button class="button filled destructive">{{ _("Reset") }}</button>
    </div>
  {% endcall %}
</div>
{% endblock %}
