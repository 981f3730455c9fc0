"""Chooses the language of a request and loads its catalogue. Message ids are the English text."""

from gettext import GNUTranslations, NullTranslations
from io import BytesIO
from pathlib import Path

from babel.messages.mofile import write_mo
from babel.messages.pofile import read_po
from fastapi import Request

from kipdee.language import Language

LAO_CATALOGUE_PATH = Path(__file__).parent / "locales" / "lo" / "LC_MESSAGES" / "messages.po"
LANGUAGE_COOKIE = "kipdee_language"
LANGUAGE_PARAMETER = "lang"


def compile_catalogue(path: Path) -> GNUTranslations:
    """Compile in memory, so that neither a clone nor a wheel needs a `.mo` file."""
    compiled_file = BytesIO()
    with path.open("rb") as source_file:
        write_mo(compiled_file, read_po(source_file))
    compiled_file.seek(0)
    return GNUTranslations(compiled_file)


TRANSLATIONS = {
    Language.LAO: compile_catalogue(LAO_CATALOGUE_PATH),
    Language.ENGLISH: NullTranslations(),
}


def N_(message: str) -> str:  # noqa: N802 - gettext's conventional name, which Babel extracts
    """Mark `message` for extraction. It is translated where it is shown."""
    return message


def get_language(request: Request) -> Language:
    """Return the chosen language, else English for an English browser, else Lao."""
    choice = request.query_params.get(LANGUAGE_PARAMETER, request.cookies.get(LANGUAGE_COOKIE, ""))
    if choice in TRANSLATIONS:
        return Language(choice)
    is_english = request.headers.get("Accept-Language", "").startswith("en")
    return Language.ENGLISH if is_english else Language.LAO
