"""Shows the error that a service function raises as a message on the submitted form."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from datetime import timedelta

from pydantic.alias_generators import to_snake
from sqlalchemy.ext.asyncio import AsyncSession

from kipdee.console.formatting import format_duration
from kipdee.console.forms.base import ConsoleForm
from kipdee.console.forms.fields import REQUIRED_MESSAGE, describe_range
from kipdee.console.i18n import N_, TRANSLATIONS
from kipdee.deletion.completion import UndecidedApplicationsError
from kipdee.errors import (
    AuthenticationError,
    ConflictError,
    DomainError,
    FieldErrorCode,
    InvalidInputError,
    OutOfRangeError,
    RateLimitError,
)
from kipdee.staff.authentication import WrongCredentialsError, WrongTotpCodeError
from kipdee.staff.service import DuplicateEmailError, LastAdminError

FIELD_MESSAGES = {
    FieldErrorCode.REQUIRED: REQUIRED_MESSAGE,
    FieldErrorCode.WEAK_PASSWORD: N_("Use at least 8 characters, with a letter and a digit."),
    FieldErrorCode.WRONG_PASSWORD: N_("This is not your current password."),
}
FORM_MESSAGES: dict[type[DomainError], str] = {
    ConflictError: N_(
        "This record changed while you had it open, so nothing was saved. Check it again."
    ),
    DuplicateEmailError: N_("Another staff member already has this email."),
    LastAdminError: N_("This is the last administrator. Add another one first."),
    RateLimitError: N_("Too many attempts. Try again in %(duration)s."),
    UndecidedApplicationsError: N_("Decide this customer’s open applications first."),
    WrongTotpCodeError: N_(
        "This code is wrong or already used. Enter the next code from your app."
    ),
    WrongCredentialsError: N_("The email or password is wrong."),
}


@asynccontextmanager
async def catch_refusal(session: AsyncSession, form: ConsoleForm) -> AsyncIterator[None]:
    """On a refusal, roll back, add its message to `form`, and continue after the block."""
    try:
        yield
    except (AuthenticationError, ConflictError, InvalidInputError, RateLimitError) as error:
        await session.rollback()
        form.refusal = error
        add_messages(form, error)


def add_messages(form: ConsoleForm, error: DomainError) -> None:
    language = form.meta.language
    translations = TRANSLATIONS[language]
    if isinstance(error, OutOfRangeError):
        field = form[to_snake(error.field_name)]
        field.errors = [describe_range(field, error.minimum, error.maximum)]
    elif error.fields:
        for name, code in error.fields.items():
            form[to_snake(name)].errors = [translations.gettext(FIELD_MESSAGES[code])]
    else:
        message = translations.gettext(FORM_MESSAGES[type(error)])
        if error.retry_after_seconds is not None:
            duration = timedelta(seconds=error.retry_after_seconds)
            message %= {"duration": format_duration(duration, language)}
        form.form_errors.append(message)
