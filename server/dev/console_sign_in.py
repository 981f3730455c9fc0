"""Opens the console as a sample staff member, without a password or TOTP code."""

from fastapi import APIRouter, Response

from dev.environment import ACCOUNTS
from kipdee.console.authentication import set_token_cookie
from kipdee.console.rendering import redirect_to
from kipdee.database import Session
from kipdee.errors import NotFoundError
from kipdee.staff.models import StaffRole
from kipdee.staff.queries import find_staff
from kipdee.staff.sessions import start_staff_session

router = APIRouter()


@router.get("/console-sign-in")
async def sign_in_to_console(session: Session, role: StaffRole = StaffRole.OFFICER) -> Response:
    staff = await find_staff(session, ACCOUNTS["staff"][role])
    if staff is None:
        raise NotFoundError(f"sample staff member with role={role}")
    token = start_staff_session(session, staff.id, is_totp_verified=True)
    return set_token_cookie(redirect_to("/console/"), token)
