{% import "macros/ui.html" as ui with context %}
{% if form and form.errors %}
  {% call ui.banner("danger", role="alert") %}
    {{ form.form_errors|join(" ") or _("Check the marked fields and try again.") }}
  {% endcall %}
{% endif %}
