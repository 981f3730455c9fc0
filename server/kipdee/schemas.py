"""The base model and the field types that the API's schemas share."""

import re
from datetime import date
from decimal import Decimal
from typing import Annotated

from pydantic import (
    AfterValidator,
    BaseModel,
    BeforeValidator,
    ConfigDict,
    Field,
    PlainSerializer,
    WithJsonSchema,
)
from pydantic.alias_generators import to_camel
from pydantic_core import PydanticCustomError

from kipdee.errors import FieldErrorCode
from kipdee.typed_input import normalize_text, parse_phone_number, simplify_text

MAX_AMOUNT = 999_999_999_999
MAX_TERM_MONTHS = 360
# Control characters other than tab, LF and CR, and surrogates. PostgreSQL refuses NUL and
# surrogates in text and JSONB.
FORBIDDEN_CHARACTERS = re.compile(r"[\x00-\x08\x0b\x0c\x0e-\x1f\x7f-\x9f\ud800-\udfff]")
DATE_FORMAT = re.compile(r"[0-9]{4}-[0-9]{2}-[0-9]{2}")


class ApiModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel, validate_by_name=True, from_attributes=True, allow_inf_nan=False
    )


def create_field_error(code: FieldErrorCode) -> PydanticCustomError:
    return PydanticCustomError(code.value, code.value)


def check_characters(value: object) -> object:
    if isinstance(value, str) and FORBIDDEN_CHARACTERS.search(value):
        raise create_field_error(FieldErrorCode.INVALID_CHARACTERS)
    return value


def validate_text(value: object) -> object:
    check_characters(value)
    return normalize_text(value) if isinstance(value, str) else value


def validate_number_text(value: object) -> object:
    check_characters(value)
    return simplify_text(value) if isinstance(value, str) else value


def validate_name(name: str) -> str:
    if not any(character.isalpha() for character in name):
        raise create_field_error(FieldErrorCode.INVALID_NAME)
    return name


def validate_phone_number(text: str) -> str:
    phone_number = parse_phone_number(text)
    if phone_number is None:
        raise create_field_error(FieldErrorCode.INVALID_PHONE)
    return phone_number


def check_date_format(value: object) -> object:
    # Pydantic also accepts a Unix timestamp, and a midnight in any time zone.
    if not DATE_FORMAT.fullmatch(str(value)):
        raise create_field_error(FieldErrorCode.INVALID)
    return value


ShortText = Annotated[str, Field(min_length=1, max_length=100), BeforeValidator(validate_text)]
LongText = Annotated[str, Field(max_length=500), BeforeValidator(validate_text)]
PersonName = Annotated[ShortText, AfterValidator(validate_name)]
PhoneNumber = Annotated[ShortText, AfterValidator(validate_phone_number)]
DocumentNumber = Annotated[
    str, Field(min_length=1, max_length=32), BeforeValidator(validate_number_text)
]
# The upper bound refuses a Buddhist-era year such as 2570.
CalendarDate = Annotated[
    date, Field(ge=date(1900, 1, 1), le=date(2199, 12, 31)), BeforeValidator(check_date_format)
]
Amount = Annotated[int, Field(strict=True, ge=0, le=MAX_AMOUNT)]
PositiveAmount = Annotated[int, Field(strict=True, ge=1, le=MAX_AMOUNT)]
TermMonths = Annotated[int, Field(strict=True, ge=1, le=MAX_TERM_MONTHS)]
Apr = Annotated[
    Decimal,
    Field(ge=0, max_digits=5, decimal_places=2),
    PlainSerializer(lambda apr: f"{apr:.2f}", when_used="json"),
    WithJsonSchema({"type": "string", "pattern": r"^[0-9]{1,3}\.[0-9]{2}$"}),
]
