{% extends "layouts/console.html" %}
{% import "macros/lists.html" as lists with context %}
{% block title %}{{ _("Staff") }}{% endblock %}
{% block subheading %}{{ _("Everyone signs in with a password and an authenticator app.") }}{% endblock %}

{% block header_actions %}
<a class="button filled" href="/console/staff/new">{{ ui.icon("plus") }}{{ _("New staff member") }}</a>
{% endblock %}

{% block content %}
<div class="card">
  {% call lists.table([_("Name"), _("Role"), _("Authenticator"), _("Status")]) %}
    {% for member in members %}
      <tr>
        <td>
          <a class="row-link" href="/console/staff/{{ member.id }}">{{ member.name }}</a>
          <small>{{ member.email }}</small>
        </td>
        <td>{{ member.role|label }}</td>
        <td>{{ _("Not set up yet") if member.last_totp_step is none else _("Set up") }}</td>
        <td>{{ ui.active_badge(member.is_active) }}</td>
      </tr>
    {% endfor %}
  {% endcall %}
</div>
{% endblock %}
