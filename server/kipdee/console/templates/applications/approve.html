{% extends "applications/confirmation.html" %}
{% set required_status = "under_review" %}
{% block form_title %}{{ _("Confirm the final terms") }}{% endblock %}
{% block explanation %}{{ _("The customer sees these terms at once. You can correct them until disbursement.") }}{% endblock %}
{% block fields %}{% include "applications/terms_fields.html" %}{% endblock %}
{% block submit_button %}<button class="button filled">{{ _("Approve with these terms") }}</button>{% endblock %}
