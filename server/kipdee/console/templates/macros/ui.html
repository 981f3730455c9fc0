{% set STATUS_STYLES = {
  "approved": ("success", "check-circle-outline"),
  "disbursed": ("violet", "cash-check"),
  "done": ("success", "check-circle-outline"),
  "open": ("warning", "clock-outline"),
  "pending": ("warning", "clock-outline"),
  "rejected": ("danger", "close-circle-outline"),
  "submitted": ("primary", "send-outline"),
  "under_review": ("warning", "eye-outline"),
  "unverified": ("neutral", "help-circle-outline"),
  "verified": ("success", "check-circle-outline"),
  "withdrawn": ("neutral", "undo"),
} %}
{% set BANNER_ICONS = {
  "danger": "alert-circle-outline",
  "primary": "information-outline",
  "success": "check-circle-outline",
  "warning": "alert-outline",
} %}

{% macro icon(name) -%}
  <svg class="icon" aria-hidden="true"><use href="/static/icons.svg#{{ name }}"/></svg>
{%- endmacro %}

{% macro badge(tone, icon_name, text) %}
  <span class="badge tone-{{ tone }}">{{ icon(icon_name) }}{{ text }}</span>
{% endmacro %}

{% macro status_badge(status) %}
  {% set tone, icon_name = STATUS_STYLES[status] %}
  {{ badge(tone, icon_name, status|label) }}
{% endmacro %}

{% macro active_badge(is_active) %}
  {% if is_active %}
    {{ badge("success", "check-circle-outline", _("Active")) }}
  {% else %}
    {{ badge("neutral", "cancel", _("Inactive")) }}
  {% endif %}
{% endmacro %}

{% macro banner(tone, role=none) %}
  <div class="banner tone-{{ tone }}" {{ {"role": role}|xmlattr }}>
    {{ icon(BANNER_ICONS[tone]) }}
    <p>{{ caller() }}</p>
  </div>
{% endmacro %}

{% macro card(title) %}
  <section class="card stack" aria-label="{{ title }}">
    <h2>{{ title }}</h2>
    {{ caller() }}
  </section>
{% endmacro %}

{% macro detail(name, value) %}
  <div><dt>{{ name }}</dt><dd>{{ value }}</dd></div>
{% endmacro %}

{% macro empty_state(icon_name, title, explanation) %}
  <div class="empty-state">
    <span class="icon-tile tone-primary">{{ icon(icon_name) }}</span>
    <h2>{{ title }}</h2>
    <p class="muted">{{ explanation }}</p>
    {% if caller is defined %}{{ caller() }}{% endif %}
  </div>
{% endmacro %}

{% macro timeline_entry(created_at, note=none) %}
  <li>
    <div>{{ caller() }}</div>
    <small>{{ created_at|time }}</small>
    {% if note %}<blockquote>{{ note }}</blockquote>{% endif %}
  </li>
{% endmacro %}

{% macro months(count) -%}
  {{ ngettext("%(num)s month", "%(num)s months", count) }}
{%- endmacro %}

{% macro language_link() %}
  {% set other_language, name = ("en", "English") if language == "lo" else ("lo", "ພາສາລາວ") %}
  {% set url = request.url.include_query_params(lang=other_language) %}
  <a class="nav-link" href="?{{ url.query }}" lang="{{ other_language }}">
    {{ icon("translate") }}<span>{{ name }}</span>
  </a>
{% endmacro %}
