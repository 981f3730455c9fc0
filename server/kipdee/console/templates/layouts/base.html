<!doctype html>
<html lang="{{ language }}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{% block title %}{% endblock %} · {% block site_name %}Kipdee Office{% endblock %}</title>
  <link rel="icon" href="/static/logo.svg">
  {% for name in ["theme", "layout", "content", "indicators", "controls", "lists", "figures"] %}
    <link rel="stylesheet" href="/static/css/{{ name }}.css">
  {% endfor %}
  <script type="module" src="/static/js/forms.js"></script>
  <script type="module" src="/static/js/photo-viewer.js"></script>
</head>
<body>
  {% block body %}{% endblock %}
</body>
</html>
