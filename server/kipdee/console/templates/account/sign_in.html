{% extends "layouts/standalone.html" %}
{% import "macros/forms.html" as forms with context %}
{% block title %}{{ _("Sign in") }}{% endblock %}

{% block content %}
{% call forms.post_form() %}
  {{ forms.field(form.email, autocomplete="username", autofocus=true) }}
  {{ forms.field(form.password, autocomplete="current-password") }}
  <button class="button filled">{{ _("Continue") }}</button>
{% endcall %}
<small>
  {{ _("You are signed out after 15 minutes without activity.") }}
  {{ _("An administrator can reset a lost password or authenticator.") }}
</small>
{% endblock %}
