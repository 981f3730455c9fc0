{% extends "layouts/console.html" %}
{% block title %}{{ credentials.staff.name }}{% endblock %}
{% block subheading %}{{ credentials.staff.email }} · {{ credentials.staff.role|label }}{% endblock %}

{% block content %}
<div class="card narrow stack">
  <div class="field">
    <label for="temporary-password">{{ _("Temporary password") }}</label>
    <output id="temporary-password" class="secret code">{{ credentials.temporary_password }}</output>
  </div>
  {% call ui.banner("warning") %}{{ _("This password is shown only once. Give it to them in person.") }}{% endcall %}
  <p class="muted">{{ _("At their next sign-in they set up an authenticator app and choose their own password.") }}</p>
  <a class="button filled" href="/console/staff">{{ _("Back to staff") }}</a>
</div>
{% endblock %}
