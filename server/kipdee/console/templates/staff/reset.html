{% extends "staff/confirmation.html" %}
{% block title %}{{ _("Reset password and authenticator") }}{% endblock %}
{% block explanation %}{{ _("They are signed out everywhere, and their current password and authenticator stop working. Confirm who is asking before you continue.") }}{% endblock %}
{% block submit_button %}<button class="button filled destructive">{{ _("Reset") }}</button>{% endblock %}
