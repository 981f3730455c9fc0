{% extends "layouts/console.html" %}
{% block title %}{{ _("Overview") }}{% endblock %}
{% block subheading %}{{ _("What is waiting for a decision, and how demand is moving.") }}{% endblock %}

{% macro queue_card(url, icon_name, title, queue) %}
  <a class="card statistic" href="{{ url }}">
    <span class="row">
      <span class="icon-tile tone-primary">{{ ui.icon(icon_name) }}</span>
      <b>{{ title }}</b>
    </span>
    <strong>{{ queue.size|number }}</strong>
    <small>
      {% if queue.size %}
        {{ _("Longest wait: %(duration)s", duration=queue.oldest_entered_at|elapsed) }}
      {% else %}
        {{ _("Nothing is waiting") }}
      {% endif %}
    </small>
  </a>
{% endmacro %}

{# The bars are SVG attributes, because the Content-Security-Policy allows no inline style. #}
{% macro week_chart(attribute, tone, divisor=1) %}
  {% set max_value = weeks|map(attribute=attribute)|max or 1 %}
  <ol class="chart chart-{{ tone }}">
    {% for week in weeks %}
      {% set height = (100 * week[attribute] / max_value)|round(1) %}
      <li>
        <svg>
          <rect x="20%" y="{{ 100 - height }}%" width="60%" height="{{ height }}%" rx="5"/>
          <text x="50%" y="{{ 100 - height }}%" dy="-7">{{ (week[attribute] / divisor)|round(1)|number }}</text>
        </svg>
        <small>{{ week.start_time|time(pattern="d MMMM" if language == "lo" else "d MMM") }}</small>
      </li>
    {% endfor %}
  </ol>
{% endmacro %}

{% block content %}
<div class="statistics">
  {{ queue_card("/console/kyc", "card-account-details-outline", _("Identity checks"), queues.kyc) }}
  {{ queue_card("/console/applications", "file-document-outline", _("Applications"), queues.applications) }}
  {{ queue_card("/console/collateral", "shield-home-outline", _("Collateral"), queues.collateral) }}
  {% if staff.role == "admin" %}
    {{ queue_card("/console/deletion-requests", "delete-outline", _("Deletion requests"), queues.deletion) }}
  {% endif %}
</div>
{% call ui.card(_("Applications submitted, by week")) %}
  {{ week_chart("application_count", "primary") }}
{% endcall %}
{% call ui.card(_("Amount requested, by week (million LAK)")) %}
  {{ week_chart("amount", "accent", divisor=1000000) }}
{% endcall %}
{% endblock %}
