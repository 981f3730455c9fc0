{% extends "public/layout.html" %}
{% block title %}{{ _("Delete your Kipdee account") }}{% endblock %}

{% block sections %}
<section>
  <h2>{{ _("In the app") }}</h2>
  <ol>
    <li>{{ _("Open Kipdee and sign in.") }}</li>
    <li>{{ _("Open Profile and tap Request data deletion.") }}</li>
    <li>{{ _("Confirm. We send you a message when your account is closed.") }}</li>
  </ol>
</section>
<section>
  <h2>{{ _("Without the app") }}</h2>
  <p>{{ _("Call us, email us or visit a branch, and give the phone number or email that you registered with. We confirm who you are before we delete anything.") }}</p>
</section>
<section>
  <h2>{{ _("What is erased") }}</h2>
  <p>{{ _("Your sign-in details, identity details, photos, applications, collateral and activity. An application that is still open must be decided or withdrawn first.") }}</p>
</section>
<section>
  <h2>{{ _("What is kept") }}</h2>
  <p>{{ _("If you have an approved or disbursed loan, Lao anti-money-laundering law requires us to keep that loan, its collateral and your identity record for 10 years.") }}</p>
</section>
<p><a href="/privacy?lang={{ language }}">{{ _("Privacy notice") }}</a></p>
{% endblock %}
