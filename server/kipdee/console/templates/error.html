{% extends "layouts/standalone.html" %}
{% block title %}{{ _(error_title) }}{% endblock %}

{% block main %}
<div class="empty-state">
  <span class="icon-tile tone-warning">{{ ui.icon("alert-outline") }}</span>
  <h1>{{ self.title() }}</h1>
  <p class="muted">{{ _(explanation) }}</p>
  <a class="button filled" href="/console/">{{ _("Go to Overview") }}</a>
</div>
{% endblock %}
