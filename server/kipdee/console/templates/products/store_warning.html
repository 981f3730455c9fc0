{% call ui.banner("warning") %}
  {{ _(
    "App stores refuse loan apps with an APR above %(apr)s or a term under %(months)s months.",
    apr=store_policy.MAX_APR|apr,
    months=store_policy.MIN_TERM_MONTHS
  ) }}
{% endcall %}
