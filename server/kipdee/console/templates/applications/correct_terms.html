{% extends "applications/confirmation.html" %}
{% set required_status = "approved" %}
{% block form_title %}{{ _("Correct terms") }}{% endblock %}
{% block explanation %}{{ _("The customer is told, and the history keeps the earlier terms.") }}{% endblock %}
{% block fields %}{% include "applications/terms_fields.html" %}{% endblock %}
{% block submit_button %}<button class="button filled">{{ _("Save terms") }}</button>{% endblock %}
