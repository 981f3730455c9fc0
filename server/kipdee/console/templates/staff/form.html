{% extends "layouts/console.html" %}
{% import "macros/forms.html" as forms with context %}
{% block title %}{{ member.name if member else _("New staff member") }}{% endblock %}

{% block subheading %}
{{ _("Changes take effect at once.") if member else _("You get a temporary password to give to them.") }}
{% endblock %}

{% block header_actions %}{% if member %}{{ ui.active_badge(member.is_active) }}{% endif %}{% endblock %}

{% block content %}
<div class="columns equal">
  <div class="card">
    {% call forms.post_form(autocomplete="off") %}
      {% if member %}{{ forms.version_field(form, member) }}{% endif %}
      {{ forms.field(form.name) }}
      {{ forms.field(form.email) }}
      {{ forms.field(form.role) }}
      <div class="actions">
        <a class="button" href="/console/staff">{{ _("Cancel") }}</a>
        <button class="button filled">{{ _("Save") }}</button>
      </div>
    {% endcall %}
  </div>
  {% if member %}
    {% set url = "/console/staff/" ~ member.id %}
    {% call ui.card(_("Access")) %}
      <a class="button" href="/console/audit-log?staff_id={{ member.id }}">{{ _("See their audit log") }}</a>
      {% if member.id != staff.id %}
        <a class="button" href="{{ url }}/reset">{{ _("Reset password and authenticator") }}</a>
      {% endif %}
      {% if member.is_active %}
        <a class="button tone-danger" href="{{ url }}/deactivate">{{ _("Deactivate account") }}</a>
      {% else %}
        <a class="button tone-primary" href="{{ url }}/reactivate">{{ _("Reactivate account") }}</a>
      {% endif %}
    {% endcall %}
  {% endif %}
</div>
{% endblock %}
