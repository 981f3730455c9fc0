{% extends "layouts/console.html" %}
{% import "macros/customers.html" as customer_ui with context %}
{% import "macros/records.html" as records with context %}
{% set user = customer.user %}
{% block title %}{{ _("Customer") }}{% endblock %}
{% block heading %}{{ customer_ui.name(customer) }}{% endblock %}
{% block subheading %}{{ _("Customer since %(time)s", time=user.created_at|time) }}{% endblock %}
{% block header_actions %}{{ ui.active_badge(user.is_active) }}{% endblock %}

{% block content %}
{% for deletion_request in deletion_requests %}
  {% call ui.banner("warning") %}
    {% if deletion_request.status == "open" %}
      {{ _("This customer asked for their data to be deleted on %(time)s.", time=deletion_request.created_at|time) }}
    {% else %}
      {{ _("This account was closed on %(time)s.", time=deletion_request.completed_at|time) }}
    {% endif %}
    {% if staff.role == "admin" %}
      <a href="/console/deletion-requests/{{ deletion_request.id }}">{{ _("Open the request") }}</a>
    {% endif %}
  {% endcall %}
{% endfor %}
<div class="columns">
  <div class="stack">
    {% call ui.card(_("Applications")) %}{{ records.application_table(applications) }}{% endcall %}
    {% call ui.card(_("Collateral")) %}{{ records.collateral_table(collateral) }}{% endcall %}
    {% call ui.card(_("Recent activity")) %}
      {% if events %}
        <ol class="timeline">
          {% for event in events %}
            {% call ui.timeline_entry(event.created_at) %}
              <div class="row">
                <b>{{ event.kind|label }}</b>
                {% for application in applications if application.id == event.ref_id %}
                  {{ records.application_link(application) }}
                {% endfor %}
                {{ ui.status_badge(event.status) }}
              </div>
            {% endcall %}
          {% endfor %}
        </ol>
      {% else %}
        <p class="muted">{{ _("No activity.") }}</p>
      {% endif %}
    {% endcall %}
  </div>
  <div class="stack">
    {% call ui.card(_("Identity check")) %}
      {% if customer.profile %}
        <div class="row spread">{{ customer.profile.kind|label }}{{ ui.status_badge(customer.profile.status) }}</div>
        {{ customer_ui.kyc_details(customer) }}
        <a class="button tone-primary" href="/console/kyc/{{ customer.profile.id }}">{{ _("Open photos and history") }}</a>
      {% else %}
        <p class="muted">{{ _("None on record") }}</p>
      {% endif %}
    {% endcall %}
    {% call ui.card(_("Account")) %}
      <dl class="details">
        {{ ui.detail(_("Signs in with"), customer_ui.identifier(customer)) }}
        {{ ui.detail(_("Language"), user.language|label) }}
        {{ ui.detail(_("Privacy notice version"), user.privacy_notice_version) }}
        {{ ui.detail(_("Notice accepted"), user.privacy_notice_accepted_at|time) }}
      </dl>
      {% if staff.role == "admin" %}
        <a class="button" href="/console/audit-log?record_id={{ user.id }}">{{ _("See who viewed the documents") }}</a>
        {% if not deletion_requests %}
          <a class="button tone-danger" href="/console/deletion-requests/new?user_id={{ user.id }}">{{ _("Record a deletion request") }}</a>
        {% endif %}
      {% endif %}
    {% endcall %}
  </div>
</div>
{% endblock %}
