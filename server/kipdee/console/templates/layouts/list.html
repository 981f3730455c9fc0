{# A searchable, paged list. A queue also has `statuses` and the selected `status`. #}
{% extends "layouts/console.html" %}
{% import "macros/lists.html" as lists with context %}

{% block content %}
<div class="card stack">
  <form class="search" role="search">
    <div class="control">
      {{ ui.icon("magnify") }}
      <input type="search" name="search" value="{{ search.text }}" maxlength="254" autocomplete="off"
        aria-label="{{ _('Search') }}"
        placeholder="{{ _('Name, phone, email, reference or document number') }}">
    </div>
    {% if statuses %}<input type="hidden" name="status" value="all">{% endif %}
    <button class="button tone-primary">{{ _("Search") }}</button>
  </form>
  {% if statuses %}
    <nav class="chips" aria-label="{{ _('Status') }}">
      {% for option in statuses %}
        <a href="?{{ {'status': option, 'search': search.text}|urlencode }}"
          {% if option == status %}aria-current="true"{% endif %}>{{ option|label }}</a>
      {% endfor %}
    </nav>
  {% endif %}
  {% if page.items %}
    {% block table %}{% endblock %}
    {{ lists.pagination(page) }}
  {% elif search.is_too_broad %}
    {{ ui.empty_state("account-multiple-outline", _("Too many customers match"), _("Type more of the name or number.")) }}
  {% elif search.text %}
    {% call ui.empty_state("magnify", _("No matches"), _("Check the spelling, or try another status or detail.")) %}
      <a class="button tone-primary" href="{{ request.url.path }}">{{ _("Clear the search") }}</a>
    {% endcall %}
  {% else %}
    {% call ui.empty_state("check-all", _("Nothing here"), _("New records appear here as customers send them from the app.")) %}
      <a class="button tone-primary" href="/console/">{{ _("Go to Overview") }}</a>
    {% endcall %}
  {% endif %}
</div>
{% endblock %}
