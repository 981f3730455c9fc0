{% extends "layouts/console.html" %}
{% import "macros/lists.html" as lists with context %}
{% block title %}{{ _("Audit log") }}{% endblock %}
{% block subheading %}{{ _("Who did what, newest first. Entries cannot be changed or deleted.") }}{% endblock %}

{# The first word of an action names the kind of its record, as a path and a name. #}
{% set RECORD_KINDS = {
  "application": ("applications", _("Application")),
  "collateral": ("collateral", _("Collateral")),
  "deletion": ("deletion-requests", _("Deletion request")),
  "documents": ("customers", _("Customer")),
  "kyc": ("kyc", _("Identity check")),
  "product": ("products", _("Product")),
  "staff": ("staff", _("Staff member")),
} %}

{% macro filter_select(name, text) %}
  <div class="field">
    <label for="{{ name }}">{{ text }}</label>
    <div class="control">
      <select id="{{ name }}" name="{{ name }}">
        <option value="">{{ _("All") }}</option>
        {{ caller() }}
      </select>
    </div>
  </div>
{% endmacro %}

{% block content %}
<div class="card stack">
  <form class="search">
    {% call filter_select("staff_id", _("Staff member")) %}
      {% for member in members.values() %}
        <option value="{{ member.id }}" {% if member.id == filters.staff_id %}selected{% endif %}>{{ member.name }}</option>
      {% endfor %}
    {% endcall %}
    {% call filter_select("action", _("Action")) %}
      {% for action in actions %}
        <option value="{{ action }}" {% if action == filters.action %}selected{% endif %}>{{ action|label }}</option>
      {% endfor %}
    {% endcall %}
    <div class="field">
      <label for="end_date">{{ _("On or before") }}</label>
      <div class="control"><input type="date" id="end_date" name="end_date" value="{{ filters.end_date }}"></div>
    </div>
    <input type="hidden" name="record_id" value="{{ filters.record_id }}">
    <button class="button tone-primary">{{ _("Filter") }}</button>
    {% if filters.model_dump(exclude_defaults=true) %}<a class="button" href="/console/audit-log">{{ _("Clear") }}</a>{% endif %}
  </form>
  {% if filters.record_id %}
    {% call ui.banner("primary") %}{{ _("Showing only record %(id)s.", id=filters.record_id) }}{% endcall %}
  {% endif %}
  {% if page.entries %}
    {% call lists.table([_("Date"), _("Staff member"), _("Action"), _("Record")]) %}
      {% for entry in page.entries %}
        <tr>
          {{ lists.time_cell(entry.created_at) }}
          <td>{{ members[entry.staff_id].name if entry.staff_id else _("Server command") }}</td>
          <td><b>{{ entry.action|label }}</b></td>
          <td>
            {% if entry.record_id %}
              {% set path, kind_name = RECORD_KINDS[entry.action.split("_")[0]] %}
              <a class="row-link" href="/console/{{ path }}/{{ entry.record_id }}">{{ kind_name }} {{ entry.record_id.hex[:8] }}</a>
            {% endif %}
          </td>
        </tr>
      {% endfor %}
    {% endcall %}
    {% if page.has_older_entries %}
      {% set url = request.url.include_query_params(before_id=page.entries[-1].id) %}
      <a class="button" href="?{{ url.query }}">{{ _("Older entries") }}</a>
    {% endif %}
  {% else %}
    {{ ui.empty_state("history", _("No entries"), _("Try another staff member or action.")) }}
  {% endif %}
</div>
{% endblock %}
