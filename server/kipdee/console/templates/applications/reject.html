{% extends "applications/confirmation.html" %}
{% set required_status = "under_review" %}
{% block form_title %}{{ _("Reject application") }}{% endblock %}
{% block explanation %}{{ _("The customer sees the reason in their language. This cannot be undone.") }}{% endblock %}
{% block fields %}{{ forms.field(form.reason) }}{% endblock %}
{% block submit_button %}<button class="button filled destructive">{{ _("Reject application") }}</button>{% endblock %}
