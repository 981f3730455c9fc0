"""The two sign-in steps and the password change. Each returns the token of a new session."""

import uuid
from datetime import timedelta

import pyotp
from pyotp.exceptions import OTPVerificationError
from sqlalchemy.ext.asyncio import AsyncSession

from kipdee.audit.models import AuditAction
from kipdee.audit.service import record_audit_entry
from kipdee.credentials import authenticate_account
from kipdee.errors import AuthenticationError, ErrorCode, FieldErrorCode, InvalidInputError
from kipdee.passwords import hash_password, is_strong_password
from kipdee.rate_limits.service import RateLimit, clear_hits, commit_hit, undo_hit
from kipdee.staff.models import StaffMember
from kipdee.staff.queries import find_staff, get_staff
from kipdee.staff.sessions import revoke_staff_sessions, start_staff_session

WRONG_PASSWORD_LIMIT = RateLimit("staff_wrong_passwords", 10, timedelta(minutes=15))
WRONG_CODE_LIMIT = RateLimit("staff_wrong_codes", 5, timedelta(minutes=15))
TOTP_ISSUER = "Kipdee Office"


class WrongCredentialsError(AuthenticationError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.INVALID_CREDENTIALS, "email or password does not match")


class WrongTotpCodeError(AuthenticationError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.WRONG_CODE, "TOTP code does not match or is already used")


async def start_sign_in(session: AsyncSession, email: str, password: str) -> str:
    staff = await authenticate_staff(session, email, password)
    if staff is None:
        raise WrongCredentialsError
    return start_staff_session(session, staff.id, is_totp_verified=False)


async def complete_sign_in(session: AsyncSession, staff_id: uuid.UUID, code: str) -> str:
    """Check a TOTP code. The first accepted code also completes the enrolment."""
    await commit_hit(session, WRONG_CODE_LIMIT, str(staff_id))
    staff = await get_staff(session, staff_id, lock=True)
    try:
        step = pyotp.TOTP(staff.totp_secret).verify_and_get_timecode(code, valid_window=1)
    except OTPVerificationError as error:
        raise WrongTotpCodeError from error
    if staff.last_totp_step is not None and step <= staff.last_totp_step:
        raise WrongTotpCodeError
    staff.last_totp_step = step
    await undo_hit(session, WRONG_CODE_LIMIT, str(staff_id))
    record_audit_entry(session, staff_id, AuditAction.STAFF_SIGNED_IN, staff_id)
    return start_staff_session(session, staff_id, is_totp_verified=True)


async def change_password(
    session: AsyncSession, email: str, current_password: str, new_password: str
) -> str:
    if not is_strong_password(new_password):
        raise InvalidInputError({"newPassword": FieldErrorCode.WEAK_PASSWORD})
    staff = await authenticate_staff(session, email, current_password)
    if staff is None:
        raise InvalidInputError({"currentPassword": FieldErrorCode.WRONG_PASSWORD})
    staff.hashed_password = await hash_password(new_password)
    staff.is_password_temporary = False
    await revoke_staff_sessions(session, staff.id)
    record_audit_entry(session, staff.id, AuditAction.STAFF_PASSWORD_CHANGED, staff.id)
    return start_staff_session(session, staff.id, is_totp_verified=True)


def get_enrolment_uri(staff: StaffMember) -> str | None:
    """Return the `otpauth://` URI for an authenticator app, or None after enrolment."""
    if staff.last_totp_step is not None:
        return None
    return pyotp.TOTP(staff.totp_secret).provisioning_uri(staff.email, issuer_name=TOTP_ISSUER)


async def clear_sign_in_limits(session: AsyncSession, staff: StaffMember) -> None:
    await clear_hits(session, WRONG_PASSWORD_LIMIT, staff.email)
    await clear_hits(session, WRONG_CODE_LIMIT, str(staff.id))


async def authenticate_staff(
    session: AsyncSession, email: str, password: str
) -> StaffMember | None:
    staff = await find_staff(session, email)
    return await authenticate_account(session, staff, password, WRONG_PASSWORD_LIMIT, email)
