{% import "macros/ui.html" as ui with context %}

{% macro tool_button(command, icon_name, text) %}
  <button type="button" class="button icon-button" data-command="{{ command }}"
    aria-label="{{ text }}" title="{{ text }}">{{ ui.icon(icon_name) }}</button>
{% endmacro %}

{# photo-viewer.js adds the behaviour. A photo is read, and audited, only when it is selected. #}
{% macro photo_viewer(keys, names) %}
  <div class="photo-viewer stack">
    <div class="row spread">
      <div class="segments" role="group" aria-label="{{ _('Photos') }}">
        {% for key in keys %}
          <button type="button" data-photo-url="/console/photos/{{ key }}"
            aria-pressed="{{ loop.first|lower }}">{{ names[loop.index0] }}</button>
        {% endfor %}
      </div>
      <div class="row">
        {{ tool_button("rotate", "rotate-right", _("Rotate")) }}
        {{ tool_button("zoomOut", "magnify-minus-outline", _("Zoom out")) }}
        {{ tool_button("zoomIn", "magnify-plus-outline", _("Zoom in")) }}
      </div>
    </div>
    <div class="photo-error" hidden>
      {% call ui.banner("danger", role="alert") %}{{ _("The photo did not load. Reload the page before you decide.") }}{% endcall %}
    </div>
    <div class="photo-viewport" tabindex="0" role="group" aria-label="{{ _('Document photo') }}">
      <div class="photo-canvas">
        <img alt="{{ _('Document photo') }}" draggable="false">
      </div>
    </div>
  </div>
{% endmacro %}
