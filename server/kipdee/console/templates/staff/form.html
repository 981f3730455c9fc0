{% extends "layouts/console.html" %}
{% import "macros/forms.html" as forms with context %}
{% block title %}{{ member.name if member else _("New staff member") }}{% endblock %}

{% block subheading %}
{{ _("Changes take effect at once.") if member else _("You get a temporary password to give to them.") }}
{% endblock %}

{% block content %}
<div class="columns equal">
  <div class="card">
    {% call forms.post_form(autocomplete="off") %}
      {{ forms.field(form.name) }}
      {{ forms.field(form.email) }}
      {{ forms.field(form.role) }}
      {% if member %}{{ forms.checkbox(form.is_active) }}{% endif %}
      <div class="actions">
        <a class="button" href="/console/staff">{{ _("Cancel") }}</a>
        <button class="button filled">{{ _("Save") }}</button>
      </div>
    {% endcall %}
  </div>
  {% if member and member.id != staff.id %}
    {% call ui.card(_("Lost password or phone")) %}
      <p class="muted">{{ _("You get a temporary password to give to them.") }}</p>
      <a class="button tone-danger" href="/console/staff/{{ member.id }}/reset">{{ _("Reset password and authenticator") }}</a>
    {% endcall %}
  {% endif %}
</div>
{% endblock %}
