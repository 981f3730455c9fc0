"""Builds the HTML and redirect responses."""

from datetime import date
from functools import partial

from fastapi import Request
from fastapi.responses import HTMLResponse, RedirectResponse
from jinja2 import Environment, PackageLoader, StrictUndefined

from kipdee.console import formatting, store_policy
from kipdee.console.csrf import render_csrf_field
from kipdee.console.forms.base import ConsoleForm
from kipdee.console.i18n import LANGUAGE_COOKIE, LANGUAGE_PARAMETER, TRANSLATIONS, get_language
from kipdee.kyc.rules import calculate_age
from kipdee.language import Language

LANGUAGE_COOKIE_LIFETIME_SECONDS = 365 * 24 * 60 * 60
PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'self'; img-src 'self' data:; object-src 'none'; base-uri 'none';"
        " form-action 'self'; frame-ancestors 'none'"
    ),
    "Referrer-Policy": "same-origin",
}


def create_environment(language: Language) -> Environment:
    environment = Environment(
        loader=PackageLoader("kipdee.console"),
        extensions=["jinja2.ext.i18n"],
        autoescape=True,
        undefined=StrictUndefined,
        trim_blocks=True,
        lstrip_blocks=True,
    )
    # The i18n extension adds this method at run time.
    environment.install_gettext_translations(TRANSLATIONS[language], newstyle=True)  # type: ignore[attr-defined]
    environment.globals.update(language=language, store_policy=store_policy)
    environment.filters.update(
        address=partial(formatting.format_address, language=language),
        age=calculate_age,
        apr=formatting.format_apr,
        date=partial(formatting.format_date, language=language),
        elapsed=partial(formatting.format_elapsed_time, language=language),
        identifier=formatting.format_identifier,
        label=partial(formatting.format_label, language=language),
        localized=partial(formatting.get_localized_attribute, language=language),
        money=formatting.format_money,
        number=formatting.format_number,
        parse_date=date.fromisoformat,
        ratio=formatting.format_ratio,
        time=partial(formatting.format_time, language=language),
    )
    return environment


ENVIRONMENTS = {language: create_environment(language) for language in Language}


def render_template(
    request: Request, template_name: str, form: ConsoleForm | None = None, **values: object
) -> HTMLResponse:
    language = get_language(request)
    template = ENVIRONMENTS[language].get_template(template_name)
    html = template.render(
        request=request, form=form, csrf_field=partial(render_csrf_field, request), **values
    )
    response = HTMLResponse(html, form.status_code if form else 200, PAGE_HEADERS)
    if LANGUAGE_PARAMETER in request.query_params:
        response.set_cookie(
            LANGUAGE_COOKIE, language, LANGUAGE_COOKIE_LIFETIME_SECONDS, secure=True, httponly=True
        )
    return response


def redirect_to(url: str) -> RedirectResponse:
    return RedirectResponse(url, status_code=303)
