"""Resolves the session cookie of a request to its staff member."""

from typing import Annotated

from fastapi import Cookie, Depends, HTTPException, Response
from sqlalchemy.ext.asyncio import AsyncSession

from kipdee.database import Session
from kipdee.staff.models import StaffMember, StaffRole
from kipdee.staff.sessions import resume_staff_session

TOKEN_COOKIE = "kipdee_staff_token"
COOKIE_PATH = "/console"

SessionToken = Annotated[str, Cookie(alias=TOKEN_COOKIE, default_factory=str)]


class SignInRequiredError(Exception):
    """The request has no valid staff session."""


class PasswordChangeRequiredError(Exception):
    """The staff member still has a temporary password."""


def set_token_cookie(response: Response, token: str) -> Response:
    response.set_cookie(TOKEN_COOKIE, token, path=COOKIE_PATH, secure=True, httponly=True)
    return response


def delete_token_cookie(response: Response) -> Response:
    response.delete_cookie(TOKEN_COOKIE, path=COOKIE_PATH, secure=True, httponly=True)
    return response


async def load_staff(session: AsyncSession, token: str, *, is_totp_verified: bool) -> StaffMember:
    staff = await resume_staff_session(session, token, is_totp_verified=is_totp_verified)
    if staff is None:
        raise SignInRequiredError
    # The rollback after a refused form must neither undo `last_seen_at` nor expire `staff`.
    await session.commit()
    session.expunge(staff)
    return staff


async def get_staff_awaiting_totp(session: Session, token: SessionToken) -> StaffMember:
    return await load_staff(session, token, is_totp_verified=False)


async def get_current_staff(session: Session, token: SessionToken) -> StaffMember:
    return await load_staff(session, token, is_totp_verified=True)


StaffAwaitingTotp = Annotated[StaffMember, Depends(get_staff_awaiting_totp)]
CurrentStaff = Annotated[StaffMember, Depends(get_current_staff)]


async def require_permanent_password(staff: CurrentStaff) -> None:
    if staff.is_password_temporary:
        raise PasswordChangeRequiredError


async def require_admin(staff: CurrentStaff) -> None:
    if staff.role is not StaffRole.ADMIN:
        raise HTTPException(403, f"role={staff.role} is not admin")
