"""The template filters that turn values into text."""

import re
from collections.abc import Mapping
from datetime import date, datetime, timedelta
from decimal import Decimal

from babel import dates, numbers

from kipdee.clock import LOCAL_TIME_ZONE, get_current_time
from kipdee.console.i18n import TRANSLATIONS
from kipdee.console.labels import LABELS
from kipdee.institution.provinces import find_district, find_province
from kipdee.language import Language

PHONE_GROUPS = re.compile(r"^(\+856)(\d{2})(\d{3,4})(\d{4})$")


def format_label(value: str, language: Language) -> str:
    return TRANSLATIONS[language].gettext(LABELS[value])


def format_number(number: float | Decimal) -> str:
    """Group with commas in both languages, as the app does."""
    return numbers.format_decimal(number, "#,##0.##", locale="en")


def format_money(amount: int) -> str:
    return f"{format_number(amount)}\N{NO-BREAK SPACE}LAK"


def format_apr(apr: Decimal) -> str:
    return f"{format_number(apr)}%"


def format_ratio(ratio: float) -> str:
    return f"{ratio:,.0%}"


def format_identifier(identifier: str) -> str:
    """Group a phone number as `+856 20 5555 1234`. An email is returned unchanged."""
    return PHONE_GROUPS.sub(r"\1 \2 \3 \4", identifier)


def format_date(value: date, language: Language) -> str:
    return dates.format_date(value, "d MMMM y", locale=language)


def format_time(value: datetime, language: Language, pattern: str = "d MMMM y, HH:mm") -> str:
    return dates.format_datetime(value, pattern, tzinfo=LOCAL_TIME_ZONE, locale=language)


def format_duration(duration: timedelta, language: Language) -> str:
    return dates.format_timedelta(
        max(duration, timedelta(minutes=1)), threshold=2, granularity="minute", locale=language
    )


def format_elapsed_time(start_time: datetime, language: Language) -> str:
    return format_duration(get_current_time() - start_time, language)


def get_localized_attribute(record: object, name: str, language: Language) -> str:
    """Return `record.<name>_lo` or `record.<name>_en`."""
    return str(getattr(record, f"{name}_{language}"))


def format_address(address: Mapping[str, str], language: Language) -> str:
    district = find_district(address["province"], address["district"])
    province = find_province(address["province"])
    division_names = [
        get_localized_attribute(division, "name", language)
        for division in (district, province)
        if division
    ]
    return ", ".join([address["village"], *division_names])
