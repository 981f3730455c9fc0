{% extends "layouts/base.html" %}
{% import "macros/ui.html" as ui with context %}

{% macro nav_link(url, icon_name, text, queue=none) %}
  {% set is_current = request.url.path == url or request.url.path.startswith(url ~ "/") %}
  <a class="nav-link" href="{{ url }}" {% if is_current %}aria-current="page"{% endif %}>
    {{ ui.icon(icon_name) }}
    <span>{{ text }}</span>
    {% if queue and queue.size %}<strong>{{ queue.size|number }}</strong>{% endif %}
  </a>
{% endmacro %}

{% block body %}
<a class="skip-link" href="#main">{{ _("Skip to content") }}</a>
<script type="module" src="/static/js/unsent-input.js"></script>
<div class="console" data-staff-id="{{ staff.id }}">
  <header class="sidebar">
    <a class="brand" href="/console/"><img src="/static/logo.svg" alt="">Kipdee Office</a>
    <nav aria-label="{{ _('Main menu') }}">
      {{ nav_link("/console/", "view-dashboard-outline", _("Overview")) }}
      {{ nav_link("/console/kyc", "card-account-details-outline", _("Identity checks"), queues.kyc) }}
      {{ nav_link("/console/applications", "file-document-outline", _("Applications"), queues.applications) }}
      {{ nav_link("/console/collateral", "shield-home-outline", _("Collateral"), queues.collateral) }}
      {{ nav_link("/console/customers", "account-multiple-outline", _("Customers")) }}
      {% if staff.role == "admin" %}
        {{ nav_link("/console/deletion-requests", "delete-outline", _("Deletion requests"), queues.deletion) }}
        {{ nav_link("/console/products", "cash-multiple", _("Products")) }}
        {{ nav_link("/console/staff", "badge-account-outline", _("Staff")) }}
        {{ nav_link("/console/audit-log", "history", _("Audit log")) }}
      {% endif %}
    </nav>
    <nav class="account-menu" aria-label="{{ _('Account') }}">
      <p><strong>{{ staff.name }}</strong><small>{{ staff.role|label }}</small></p>
      {{ ui.language_link() }}
      {{ nav_link("/console/password", "key-outline", _("Change password")) }}
      <form method="post" action="/console/sign-out">
        {{ csrf_field() }}
        <button class="nav-link">{{ ui.icon("logout") }}<span>{{ _("Sign out") }}</span></button>
      </form>
    </nav>
  </header>
  <main id="main" class="stack" tabindex="-1">
    <div class="page-header">
      <div>
        <h1>{% block heading %}{{ self.title() }}{% endblock %}</h1>
        <p class="muted">{% block subheading %}{% endblock %}</p>
      </div>
      <div class="row">{% block header_actions %}{% endblock %}</div>
    </div>
    {% if flash_message %}
      {% call ui.banner("success", role="status") %}
        {{ _(flash_message) }}. {% block flash_suffix %}{% endblock %}
      {% endcall %}
    {% endif %}
    {% include "layouts/form_errors.html" %}
    {% block content %}{% endblock %}
  </main>
</div>
{% endblock %}
