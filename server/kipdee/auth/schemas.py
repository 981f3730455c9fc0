import uuid
from datetime import datetime
from typing import Annotated

from pydantic import AfterValidator, BeforeValidator, Field

from kipdee.errors import FieldErrorCode
from kipdee.language import Language
from kipdee.passwords import MAX_PASSWORD_LENGTH, is_strong_password
from kipdee.schemas import (
    ApiModel,
    ShortText,
    check_characters,
    create_field_error,
    validate_number_text,
    validate_phone_number,
    validate_text,
)
from kipdee.typed_input import parse_email


def validate_identifier(text: str) -> str:
    if "@" not in text:
        return validate_phone_number(text)
    email = parse_email(text)
    if email is None:
        raise create_field_error(FieldErrorCode.INVALID_EMAIL)
    return email


def validate_password_strength(password: str) -> str:
    if not is_strong_password(password):
        raise create_field_error(FieldErrorCode.WEAK_PASSWORD)
    return password


Identifier = Annotated[
    str,
    Field(max_length=254, description="An email address or a Lao mobile number."),
    BeforeValidator(validate_text),
    AfterValidator(validate_identifier),
]
Password = Annotated[str, Field(max_length=MAX_PASSWORD_LENGTH), BeforeValidator(check_characters)]
NewPassword = Annotated[Password, AfterValidator(validate_password_strength)]
Code = Annotated[str, Field(pattern="^[0-9]{6}$"), BeforeValidator(validate_number_text)]
Token = Annotated[str, Field(max_length=1000), BeforeValidator(check_characters)]


class RegistrationCreate(ApiModel):
    identifier: Identifier
    password: NewPassword
    language: Language
    privacy_notice_version: ShortText


class PasswordResetCreate(ApiModel):
    identifier: Identifier


class ChallengeResend(ApiModel):
    challenge_id: uuid.UUID


class ChallengeAnswer(ApiModel):
    challenge_id: uuid.UUID
    code: Code


class PasswordResetAnswer(ChallengeAnswer):
    new_password: NewPassword


class ChallengeRead(ApiModel):
    challenge_id: uuid.UUID
    expires_in_seconds: int
    resend_in_seconds: int


class Credentials(ApiModel):
    identifier: Identifier
    password: Password


class PasswordUpdate(ApiModel):
    current_password: Password
    new_password: NewPassword


class TokenRefresh(ApiModel):
    refresh_token: Token


class TokensRead(ApiModel):
    access_token: str
    refresh_token: str
    user_id: uuid.UUID


class UserUpdate(ApiModel):
    language: Language


class UserRead(ApiModel):
    id: uuid.UUID
    email: str | None
    phone: str | None
    language: Language
    created_at: datetime
