"""What an administrator does with staff accounts. `admin_id` is None for a server command."""

import secrets
import uuid
from dataclasses import asdict, dataclass

import pyotp
from sqlalchemy import select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from kipdee.audit.decisions import Decision, begin_decision
from kipdee.audit.models import AuditAction
from kipdee.audit.service import record_audit_entry
from kipdee.database import add_row_lock
from kipdee.errors import ConflictError, ErrorCode
from kipdee.passwords import hash_password
from kipdee.staff.authentication import clear_sign_in_limits
from kipdee.staff.models import StaffMember, StaffRole
from kipdee.staff.queries import get_staff
from kipdee.staff.sessions import revoke_staff_sessions


class DuplicateEmailError(ConflictError):
    def __init__(self) -> None:
        super().__init__(ErrorCode.INVALID_INPUT, "another staff member has this email")


class LastAdminError(ConflictError):
    def __init__(self, staff_id: uuid.UUID) -> None:
        super().__init__(
            ErrorCode.INVALID_TRANSITION, f"staff_id={staff_id} is the last active administrator"
        )


@dataclass(frozen=True)
class StaffFields:
    name: str
    email: str
    role: StaffRole


@dataclass(frozen=True)
class IssuedCredentials:
    staff: StaffMember
    temporary_password: str


async def create_staff(
    session: AsyncSession, admin_id: uuid.UUID | None, fields: StaffFields
) -> IssuedCredentials:
    staff = StaffMember(**asdict(fields))
    credentials = await issue_credentials(staff)
    await save_staff(session, staff)
    record_audit_entry(session, admin_id, AuditAction.STAFF_CREATED, staff.id)
    return credentials


async def update_staff(session: AsyncSession, decision: Decision, fields: StaffFields) -> None:
    if fields.role is not StaffRole.ADMIN:
        await check_not_last_admin(session, decision.record_id)
    staff = await begin_decision(session, StaffMember, decision, AuditAction.STAFF_UPDATED)
    staff.assign_values(asdict(fields))
    await save_staff(session, staff)


async def deactivate_staff(session: AsyncSession, admin_id: uuid.UUID, staff_id: uuid.UUID) -> None:
    await check_not_last_admin(session, staff_id)
    staff = await get_staff(session, staff_id, lock=True)
    staff.is_active = False
    await revoke_staff_sessions(session, staff_id)
    record_audit_entry(session, admin_id, AuditAction.STAFF_DEACTIVATED, staff_id)


async def reactivate_staff(session: AsyncSession, admin_id: uuid.UUID, staff_id: uuid.UUID) -> None:
    staff = await get_staff(session, staff_id, lock=True)
    staff.is_active = True
    record_audit_entry(session, admin_id, AuditAction.STAFF_REACTIVATED, staff_id)


async def reset_credentials(
    session: AsyncSession, admin_id: uuid.UUID | None, staff_id: uuid.UUID
) -> IssuedCredentials:
    staff = await get_staff(session, staff_id, lock=True)
    await revoke_staff_sessions(session, staff_id)
    await clear_sign_in_limits(session, staff)
    record_audit_entry(session, admin_id, AuditAction.STAFF_CREDENTIALS_RESET, staff_id)
    return await issue_credentials(staff)


async def issue_credentials(staff: StaffMember) -> IssuedCredentials:
    """Assign a temporary password, and a TOTP secret that the next sign-in enrols."""
    temporary_password = secrets.token_bytes(8).hex(sep="-", bytes_per_sep=2)
    staff.hashed_password = await hash_password(temporary_password)
    staff.is_password_temporary = True
    staff.totp_secret = pyotp.random_base32()
    staff.last_totp_step = None
    return IssuedCredentials(staff, temporary_password)


async def save_staff(session: AsyncSession, staff: StaffMember) -> None:
    session.add(staff)
    try:
        await session.flush()
    except IntegrityError as error:
        raise DuplicateEmailError from error


async def check_not_last_admin(session: AsyncSession, staff_id: uuid.UUID) -> None:
    # The row locks keep two administrators from removing each other in parallel.
    statement = select(StaffMember.id).filter_by(role=StaffRole.ADMIN, is_active=True)
    admin_ids = await session.scalars(add_row_lock(statement.order_by(StaffMember.id)))
    if admin_ids.all() == [staff_id]:
        raise LastAdminError(staff_id)
