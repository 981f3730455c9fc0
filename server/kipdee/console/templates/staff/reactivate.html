{% extends "staff/confirmation.html" %}
{% block title %}{{ _("Reactivate account") }}{% endblock %}
{% block explanation %}{{ _("They can sign in again with their existing password and authenticator.") }}{% endblock %}
{% block submit_button %}<button class="button filled">{{ _("Reactivate account") }}</button>{% endblock %}
