{% extends "layouts/console.html" %}
{% import "macros/forms.html" as forms with context %}
{% block subheading %}{{ member.name }} · {{ member.email }}{% endblock %}

{% block content %}
<div class="card narrow">
  {% call forms.post_form() %}
    <p>{% block explanation %}{% endblock %}</p>
    <div class="actions">
      <a class="button" href="/console/staff/{{ member.id }}">{{ _("Cancel") }}</a>
      {% block submit_button %}{% endblock %}
    </div>
  {% endcall %}
</div>
{% endblock %}
