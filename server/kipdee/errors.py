from decimal import Decimal
from enum import StrEnum, auto
from typing import ClassVar


class ErrorCode(StrEnum):
    """Identifies a refusal. The app shows a translation of the code."""

    ACCOUNT_DELETED = auto()
    APPLICATION_LIMIT_REACHED = auto()
    APPLICATION_LOCKED = auto()
    BAD_REQUEST = auto()
    CHALLENGE_COMPLETED = auto()
    CODE_ATTEMPTS_EXHAUSTED = auto()
    CODE_EXPIRED = auto()
    COLLATERAL_LIMIT_REACHED = auto()
    COLLATERAL_LOCKED = auto()
    COLLATERAL_REJECTED = auto()
    DELETION_ALREADY_REQUESTED = auto()
    INTERNAL_ERROR = auto()
    INVALID_CREDENTIALS = auto()
    INVALID_INPUT = auto()
    INVALID_TRANSITION = auto()
    KYC_LOCKED = auto()
    KYC_NOT_APPROVED = auto()
    MAX_APR_CHANGED = auto()
    MEDIA_NOT_FOUND = auto()
    NOT_FOUND = auto()
    PAYLOAD_TOO_LARGE = auto()
    PRIVACY_NOTICE_CHANGED = auto()
    PRODUCT_INACTIVE = auto()
    RATE_LIMITED = auto()
    SERVICE_UNAVAILABLE = auto()
    UNAUTHENTICATED = auto()
    UNSUPPORTED_MEDIA_TYPE = auto()
    VERSION_CONFLICT = auto()
    WRONG_CODE = auto()


class FieldErrorCode(StrEnum):
    """Identifies why one field of a request is invalid."""

    DATE_IN_FUTURE = auto()
    DOCUMENT_EXPIRED = auto()
    INVALID = auto()
    INVALID_CHARACTERS = auto()
    INVALID_EMAIL = auto()
    INVALID_NAME = auto()
    INVALID_PHONE = auto()
    OUT_OF_RANGE = auto()
    REQUIRED = auto()
    TOO_LONG = auto()
    TOO_SHORT = auto()
    UNDERAGE = auto()
    WEAK_PASSWORD = auto()
    WRONG_PASSWORD = auto()


FieldErrors = dict[str, FieldErrorCode]


class DomainError(Exception):
    """A refused request. `message` is technical English and holds no personal data."""

    status_code: ClassVar[int] = 400
    commits_transaction: ClassVar[bool] = False
    fields: FieldErrors | None = None
    retry_after_seconds: int | None = None

    def __init__(self, code: ErrorCode, message: str) -> None:
        super().__init__(message)
        self.code = code
        self.message = message


class AuthenticationError(DomainError):
    status_code = 401


class NotFoundError(DomainError):
    status_code = 404

    def __init__(self, subject: str, code: ErrorCode = ErrorCode.NOT_FOUND) -> None:
        super().__init__(code, f"{subject} does not exist")


class ConflictError(DomainError):
    status_code = 409


class PayloadTooLargeError(DomainError):
    status_code = 413

    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.PAYLOAD_TOO_LARGE, message)


class UnsupportedMediaTypeError(DomainError):
    status_code = 415

    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.UNSUPPORTED_MEDIA_TYPE, message)


class InvalidInputError(DomainError):
    status_code = 422

    def __init__(self, fields: FieldErrors, message: str | None = None) -> None:
        summary = ", ".join(f"{name}: {code}" for name, code in fields.items())
        super().__init__(ErrorCode.INVALID_INPUT, message or summary)
        self.fields = fields


class OutOfRangeError(InvalidInputError):
    def __init__(self, field_name: str, minimum: int | Decimal, maximum: int | Decimal) -> None:
        super().__init__(
            {field_name: FieldErrorCode.OUT_OF_RANGE},
            f"{field_name} is outside minimum={minimum} and maximum={maximum}",
        )
        self.field_name = field_name
        self.minimum = minimum
        self.maximum = maximum


class RateLimitError(DomainError):
    status_code = 429

    def __init__(self, limit_name: str, retry_after_seconds: int) -> None:
        super().__init__(
            ErrorCode.RATE_LIMITED,
            f"limit={limit_name} exceeded; retry in {retry_after_seconds} seconds",
        )
        self.retry_after_seconds = retry_after_seconds


class ServiceUnavailableError(DomainError):
    status_code = 503

    def __init__(self, message: str) -> None:
        super().__init__(ErrorCode.SERVICE_UNAVAILABLE, message)


def check_range(
    field_name: str, value: int | Decimal, minimum: int | Decimal, maximum: int | Decimal
) -> None:
    if not minimum <= value <= maximum:
        raise OutOfRangeError(field_name, minimum, maximum)
