{# A child template sets `required_status` and fills the blocks. #}
{% extends "applications/layout.html" %}

{% block decision_column %}
{% set review_url = "/console/applications/" ~ application.id %}
{% if application.status == required_status %}
  <div class="card stack">
    <h2>{% block form_title %}{% endblock %}</h2>
    <p class="muted">{% block explanation %}{% endblock %}</p>
    {% call forms.post_form() %}
      {{ forms.version_field(form, application) }}
      {% block fields %}{% endblock %}
      {{ forms.field(form.note) }}
      <div class="actions">
        <a class="button" href="{{ review_url }}">{{ _("Cancel") }}</a>
        {% block submit_button %}{% endblock %}
      </div>
    {% endcall %}
  </div>
{% else %}
  <div class="card">
    {% call ui.empty_state("swap-horizontal", _("The status has changed"), _("This action does not apply to the application’s current status.")) %}
      <a class="button filled" href="{{ review_url }}">{{ _("Back to the review") }}</a>
    {% endcall %}
  </div>
  {{ forms.unsaved_note(form) }}
{% endif %}
{% endblock %}
