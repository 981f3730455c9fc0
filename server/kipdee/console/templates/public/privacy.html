{% extends "public/layout.html" %}
{% block title %}{{ _("Privacy notice") }}{% endblock %}

{% block sections %}
<small>{{ _("Version %(version)s", version=notice.version) }}</small>
{% for section in notice[language] %}
  <section>
    <h2>{{ section.title }}</h2>
    <p>{{ section.body }}</p>
  </section>
{% endfor %}
<p><a href="/delete-account?lang={{ language }}">{{ _("Delete your Kipdee account") }}</a></p>
{% endblock %}
