{% extends "staff/confirmation.html" %}
{% block title %}{{ _("Deactivate account") }}{% endblock %}
{% block explanation %}{{ _("They are signed out at once and cannot sign in again. Their entries stay in the audit log.") }}{% endblock %}
{% block submit_button %}<button class="button filled destructive">{{ _("Deactivate account") }}</button>{% endblock %}
