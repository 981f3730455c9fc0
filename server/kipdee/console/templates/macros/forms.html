{% import "macros/ui.html" as ui with context %}

{# `novalidate` leaves validation to the server, whose messages are in the page's language. #}
{% macro post_form() %}
  <form class="stack" method="post" novalidate {{ kwargs|xmlattr }}>
    {{ csrf_field() }}
    {{ caller() }}
  </form>
{% endmacro %}

{# The submitted version stays until a 409 has told the officer that the record changed. #}
{% macro version_field(form, record) %}
  {% set is_current = form.version.data is none or form.status_code == 409 %}
  <input type="hidden" name="version" value="{{ record.version if is_current else form.version.data }}">
{% endmacro %}

{% macro control(field) %}
  {{ field(
    aria_invalid="true" if field.errors else false,
    aria_describedby=field.id ~ "-message" if field.errors or field.description else false,
    **kwargs
  ) }}
{% endmacro %}

{% macro message(field) %}
  {% if field.errors %}
    <small class="field-error" id="{{ field.id }}-message">{{ field.errors[0] }}</small>
  {% elif field.description %}
    <small id="{{ field.id }}-message">{{ field.gettext(field.description) }}</small>
  {% endif %}
{% endmacro %}

{% macro field(field) %}
  <div class="field">
    <label for="{{ field.id }}">{{ field.gettext(field.label.text) }}</label>
    <div class="control">
      {{ control(field, **kwargs) }}
      {% if field.unit %}<span class="unit">{{ field.gettext(field.unit) }}</span>{% endif %}
    </div>
    {{ message(field) }}
  </div>
{% endmacro %}

{% macro checkbox(field) %}
  <div class="field">
    <label class="checkbox">{{ control(field) }}{{ field.gettext(field.label.text) }}</label>
    {{ message(field) }}
  </div>
{% endmacro %}

{# Keeps the officer's text on screen when someone else's decision has removed the form. #}
{% macro unsaved_note(form) %}
  {% if form.note.data %}
    {% call ui.card(_("Your note was not sent")) %}<blockquote>{{ form.note.data }}</blockquote>{% endcall %}
  {% endif %}
{% endmacro %}
