{% import "macros/ui.html" as ui with context %}

{% macro table(headings, numeric_headings=[]) %}
  <div class="table-container">
    <table>
      <thead>
        <tr>
          {% for heading in headings %}
            <th scope="col" {% if heading in numeric_headings %}class="numeric"{% endif %}>{{ heading }}</th>
          {% endfor %}
        </tr>
      </thead>
      <tbody>{{ caller() }}</tbody>
    </table>
  </div>
{% endmacro %}

{% macro time_cell(time, is_waiting=false) %}
  <td class="nowrap">
    {{ time|time }}
    {% if is_waiting %}<small>{{ _("Waiting %(duration)s", duration=time|elapsed) }}</small>{% endif %}
  </td>
{% endmacro %}

{% macro page_link(number, text) %}
  <a class="button compact" href="?{{ request.url.include_query_params(page=number).query }}">{{ text }}</a>
{% endmacro %}

{% macro pagination(page) %}
  <nav class="row spread" aria-label="{{ _('Pages') }}">
    <span class="muted">
      {{ _(
        "%(first)s–%(last)s of %(total)s",
        first=(page.offset + 1)|number,
        last=(page.offset + page.items|length)|number,
        total=page.total_count|number
      ) }}
    </span>
    <div class="row">
      {% if page.number > 1 %}{{ page_link(page.number - 1, _("Previous")) }}{% endif %}
      {% if page.number < page.page_count %}
        {{ page_link(page.number + 1, _("Next")) }}
        {{ page_link(page.page_count, _("Last")) }}
      {% endif %}
    </div>
  </nav>
{% endmacro %}
