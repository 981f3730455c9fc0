"""WTForms fields that parse text with the rules in `typed_input`."""

from decimal import Decimal
from enum import StrEnum
from typing import Any

from wtforms import Field, SelectField, ValidationError, widgets
from wtforms.fields.choices import SelectChoice
from wtforms.form import BaseForm

from kipdee import typed_input
from kipdee.console.formatting import format_number
from kipdee.console.i18n import N_
from kipdee.console.labels import LABELS
from kipdee.passwords import MAX_PASSWORD_LENGTH
from kipdee.schemas import FORBIDDEN_CHARACTERS, MAX_AMOUNT, MAX_TERM_MONTHS

REQUIRED_MESSAGE = N_("Fill in this field.")


def describe_range(field: Field, minimum: int | Decimal, maximum: int | Decimal) -> str:
    if minimum == maximum:
        message = field.gettext("This must be %(minimum)s.")
    else:
        message = field.gettext("Enter a number from %(minimum)s to %(maximum)s.")
    return message % {"minimum": format_number(minimum), "maximum": format_number(maximum)}


class TextField(Field):
    """`data` is the result of `parse_text`, or None for blank or invalid text."""

    widget: Any = widgets.TextInput()
    data: Any
    is_required = True
    max_length = 100
    unit: str | None = None

    def process_formdata(self, valuelist: list[str]) -> None:
        self.data = None
        # Browsers submit each line break as CRLF.
        text = valuelist[0].replace("\r\n", "\n") if valuelist else ""
        if FORBIDDEN_CHARACTERS.search(text):
            raise ValueError(self.gettext("Hidden characters were removed. Check and try again."))
        if len(typed_input.normalize_text(text)) > self.max_length:
            message = self.gettext("Use at most %(count)s characters.")
            raise ValueError(message % {"count": self.max_length})
        if typed_input.simplify_text(text):
            self.data = self.parse_text(text)
        elif self.is_required:
            raise ValueError(self.gettext(REQUIRED_MESSAGE))

    def parse_text(self, text: str) -> object:
        return typed_input.normalize_text(text)

    def format_data(self) -> str:
        return str(self.data)

    def _value(self) -> str:
        if self.raw_data:
            return FORBIDDEN_CHARACTERS.sub("", self.raw_data[0])
        return "" if self.data is None else self.format_data()


class NoteField(TextField):
    widget = widgets.TextArea()
    is_required = False
    max_length = 500


class PasswordField(TextField):
    widget = widgets.PasswordInput()
    max_length = MAX_PASSWORD_LENGTH

    def parse_text(self, text: str) -> str:
        return text


class EmailField(TextField):
    widget = widgets.EmailInput()
    max_length = 254

    def parse_text(self, text: str) -> str:
        email = typed_input.parse_email(text)
        if email is None:
            raise ValueError(self.gettext("Enter an email address such as name@example.com."))
        return email


class CodeField(TextField):
    def parse_text(self, text: str) -> str:
        return typed_input.simplify_text(text).replace(" ", "")


class NumberField(TextField):
    minimum = 1
    maximum: int | Decimal
    example: str

    def parse_number(self, text: str) -> int | Decimal | None:
        return typed_input.parse_whole_number(text)

    def parse_text(self, text: str) -> int | Decimal:
        number = self.parse_number(text)
        if number is None:
            message = self.gettext("Enter a number such as %(example)s.")
            raise ValueError(message % {"example": self.example})
        if not self.minimum <= number <= self.maximum:
            raise ValueError(describe_range(self, self.minimum, self.maximum))
        return number

    def format_data(self) -> str:
        return format_number(self.data)


class MonthsField(NumberField):
    maximum = MAX_TERM_MONTHS
    example = "12"
    unit = N_("months")


class AmountField(NumberField):
    maximum = MAX_AMOUNT
    example = "5,000,000"
    unit = "LAK"

    def parse_number(self, text: str) -> int | None:
        return typed_input.parse_amount(text)


class FeeField(AmountField):
    minimum = 0


class AprField(NumberField):
    minimum = 0
    maximum = Decimal("999.99")
    example = "24.5"
    unit = "%"

    def parse_number(self, text: str) -> Decimal | None:
        return typed_input.parse_decimal(text.strip().removesuffix("%"))


class EnumField(SelectField):
    """`data` is a member of `enum`, or None while the placeholder is selected."""

    unit = None

    def __init__(
        self, label: str, enum: type[StrEnum], *, is_required: bool = True, **options: Any
    ) -> None:
        members = {member.value: member for member in enum}
        super().__init__(label, coerce=members.get, **options)
        self.is_required = is_required
        self.choices = [
            SelectChoice("", self.gettext("Choose…")),
            *(SelectChoice(value, self.gettext(LABELS[value])) for value in members),
        ]

    def pre_validate(self, form: BaseForm) -> None:
        if self.is_required and self.data is None:
            raise ValidationError(self.gettext("Choose one of the options."))
