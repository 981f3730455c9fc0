{% extends "layouts/standalone.html" %}
{% import "macros/forms.html" as forms with context %}
{% block title %}{{ _("Enter your code") }}{% endblock %}

{% block content %}
{% block instructions %}
  <p class="muted">{{ _("Open your authenticator app and enter the code for Kipdee Office.") }}</p>
{% endblock %}
{% call forms.post_form() %}
  {{ forms.field(form.code, class="code", autocomplete="one-time-code", inputmode="numeric", autofocus=true) }}
  <button class="button filled">{{ _("Sign in") }}</button>
  <a class="button" href="/console/sign-in">{{ _("Use another account") }}</a>
{% endcall %}
{% endblock %}
