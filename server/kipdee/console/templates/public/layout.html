{% extends "layouts/standalone.html" %}
{% block site_name %}{{ _("Kipdee") }}{% endblock %}
{% block layout_class %}wide{% endblock %}

{% block content %}
{% block sections %}{% endblock %}
<section>
  <h2>{{ _("Contact us") }}</h2>
  <address>
    {{ institution|localized("name") }}<br>
    {{ institution|localized("address") }}<br>
    <a href="tel:{{ institution.phone|replace(' ', '') }}">{{ institution.phone }}</a><br>
    <a href="mailto:{{ institution.email }}">{{ institution.email }}</a>
  </address>
</section>
{% endblock %}
