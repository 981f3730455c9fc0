"""Parses text as people type or paste it. A parser returns None for invalid or ambiguous text."""

import re
import unicodedata
from decimal import Decimal

from email_validator import EmailNotValidError, validate_email

LAO_DIGIT_TABLE = str.maketrans("໐໑໒໓໔໕໖໗໘໙", "0123456789")
# Zero-width spaces come from Lao keyboards, direction marks from copied phone contacts.
INVISIBLE_CHARACTERS = re.compile(r"[\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]")
NUMBER_SEPARATORS = re.compile(r"[\s().,/_\-\u2010-\u2015]")
PHONE_NUMBER = re.compile(r"(?:\+856|00856|856)?0?(20[0-9]{8}|30[0-9]{7})")
CURRENCY_AFFIX = re.compile(r"^(?:₭|lak|kip|ກີບ)|(?:₭|lak|kip|ກີບ)$", re.IGNORECASE)
WHOLE_NUMBER = re.compile(r"[0-9]{1,15}|[1-9][0-9]{0,2}([,. ])[0-9]{3}(?:\1[0-9]{3}){0,3}")
DECIMAL_NUMBER = re.compile(r"(?P<whole>.+)(?P<separator>[.,])(?P<fraction>[0-9]{1,2})")
AMBIGUOUS_DECIMAL = re.compile(r"[0-9]+\.[0-9]{3}")


def convert_lao_digits(text: str) -> str:
    return text.translate(LAO_DIGIT_TABLE)


def normalize_text(text: str) -> str:
    # NFKC would split U+0EB3 (ຳ) into two code points.
    return unicodedata.normalize("NFC", text).strip()


def simplify_text(text: str) -> str:
    """Return `text` with ASCII digits, single spaces and no invisible characters."""
    visible_text = INVISIBLE_CHARACTERS.sub("", normalize_text(text))
    return " ".join(convert_lao_digits(visible_text).split())


def normalize_for_search(text: str) -> str:
    """Map spellings that look the same on screen to one string."""
    folded_text = simplify_text(text).casefold().replace("ເເ", "ແ")
    # U+0ECD + U+0EB2 looks like U+0EB3, with or without a tone mark between the two.
    return re.sub("\u0ecd([\u0ec8-\u0ecb]?)\u0eb2", "\\1\u0eb3", folded_text)


def normalize_document_number(text: str) -> str:
    return NUMBER_SEPARATORS.sub("", normalize_for_search(text))


def parse_phone_number(text: str) -> str | None:
    match = PHONE_NUMBER.fullmatch(NUMBER_SEPARATORS.sub("", simplify_text(text)))
    return f"+856{match[1]}" if match else None


def parse_email(text: str) -> str | None:
    try:
        email = validate_email(
            simplify_text(text), check_deliverability=False, allow_smtputf8=False
        )
    except EmailNotValidError:
        return None
    return email.normalized.lower()


def parse_whole_number(text: str) -> int | None:
    match = WHOLE_NUMBER.fullmatch(simplify_text(text))
    return int(re.sub("[,. ]", "", match[0])) if match else None


def parse_amount(text: str) -> int | None:
    return parse_whole_number(CURRENCY_AFFIX.sub("", simplify_text(text)))


def parse_decimal(text: str) -> Decimal | None:
    """Parse up to two decimal places. `3.200` could be 3.2 or 3200, so it is invalid."""
    text = simplify_text(text)
    if AMBIGUOUS_DECIMAL.fullmatch(text):
        return None
    match = DECIMAL_NUMBER.fullmatch(text)
    if match and match["separator"] in match["whole"]:
        return None
    whole = parse_whole_number(match["whole"] if match else text)
    if whole is None:
        return None
    return Decimal(f"{whole}.{match['fraction']}") if match else Decimal(whole)
