{% extends "applications/confirmation.html" %}
{% set required_status = "approved" %}
{% block form_title %}{{ _("Mark disbursed") }}{% endblock %}
{% block explanation %}{{ _("Confirm only after the customer has received the money. This cannot be undone.") }}{% endblock %}
{% block submit_button %}<button class="button filled">{{ _("Confirm disbursement") }}</button>{% endblock %}
