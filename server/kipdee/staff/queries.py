import uuid
from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kipdee.database import add_row_lock
from kipdee.errors import NotFoundError
from kipdee.staff.models import StaffMember


async def list_staff(session: AsyncSession) -> Sequence[StaffMember]:
    statement = select(StaffMember).order_by(StaffMember.is_active.desc(), StaffMember.name)
    return (await session.scalars(statement)).all()


async def find_staff(session: AsyncSession, email: str) -> StaffMember | None:
    return await session.scalar(select(StaffMember).filter_by(email=email))


async def get_staff(
    session: AsyncSession, staff_id: uuid.UUID, *, lock: bool = False
) -> StaffMember:
    statement = select(StaffMember).filter_by(id=staff_id)
    staff = await session.scalar(add_row_lock(statement) if lock else statement)
    if staff is None:
        raise NotFoundError(f"staff_id={staff_id}")
    return staff
