{% extends "layouts/console.html" %}
{% import "macros/forms.html" as forms with context %}
{% block title %}{{ _("Change password") }}{% endblock %}
{% block subheading %}{{ _("This signs you out on every other computer.") }}{% endblock %}

{% block content %}
{% if staff.is_password_temporary %}
  {% call ui.banner("primary") %}{{ _("Your password is temporary. Choose your own to continue.") }}{% endcall %}
{% endif %}
<div class="card narrow">
  {% call forms.post_form() %}
    {{ forms.field(form.current_password, autocomplete="current-password") }}
    {{ forms.field(form.new_password, autocomplete="new-password") }}
    {{ forms.field(form.repeated_password, autocomplete="new-password") }}
    <button class="button filled">{{ _("Change password") }}</button>
  {% endcall %}
</div>
{% endblock %}
