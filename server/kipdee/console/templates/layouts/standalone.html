{# A page without the menu: sign-in, errors and the public pages. #}
{% extends "layouts/base.html" %}
{% import "macros/ui.html" as ui with context %}

{% block body %}
<div class="standalone {% block layout_class %}{% endblock %}">
  <header class="row spread">
    <span class="brand"><img src="/static/logo.svg" alt="">{{ self.site_name() }}</span>
    {{ ui.language_link() }}
  </header>
  <main class="card stack">
    {% block main %}
      <h1>{{ self.title() }}</h1>
      {% include "layouts/form_errors.html" %}
      {% block content %}{% endblock %}
    {% endblock %}
  </main>
</div>
{% endblock %}
