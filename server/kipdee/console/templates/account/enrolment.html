{% extends "account/code.html" %}
{% block title %}{{ _("Set up your authenticator") }}{% endblock %}

{% block instructions %}
<p class="muted">{{ _("Scan this QR code with an authenticator app on your phone, then enter the code that it shows.") }}</p>
<img class="qr-code" src="{{ qr_code_url }}" alt="{{ _('QR code') }}">
<div class="field">
  <label for="totp-secret">{{ _("Or type this key into the app") }}</label>
  <output id="totp-secret" class="secret">{{ totp_secret }}</output>
</div>
{% endblock %}
