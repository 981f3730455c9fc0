import uuid

from sqlalchemy import Select, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from kipdee.applications.models import LoanApplication
from kipdee.applications.schemas import ApplicationSummaryRead
from kipdee.database import add_row_lock
from kipdee.errors import NotFoundError

COLUMNS = LoanApplication.__table__.columns
SUMMARY_FIELDS = list(ApplicationSummaryRead.model_fields)
# The most requested query: built once, and without the cost of loading ORM instances.
SELECT_SUMMARIES = (
    select(*(COLUMNS[name] for name in SUMMARY_FIELDS))
    .where(COLUMNS.user_id == bindparam("user_id"))
    .order_by(COLUMNS.created_at.desc())
)


async def list_application_summaries(
    session: AsyncSession, user_id: uuid.UUID
) -> list[dict[str, object]]:
    rows = await session.execute(SELECT_SUMMARIES, {"user_id": user_id})
    # Pydantic validates a dict several times faster than a `RowMapping`.
    return [dict(zip(SUMMARY_FIELDS, row, strict=True)) for row in rows]


def select_application(user_id: uuid.UUID, application_id: uuid.UUID) -> Select[LoanApplication]:
    return (
        select(LoanApplication)
        .filter_by(id=application_id, user_id=user_id)
        .options(
            selectinload(LoanApplication.collateral_links), selectinload(LoanApplication.timeline)
        )
        .execution_options(populate_existing=True)
    )


async def get_application(
    session: AsyncSession, user_id: uuid.UUID, application_id: uuid.UUID, *, lock: bool = False
) -> LoanApplication:
    statement = select_application(user_id, application_id)
    application = await session.scalar(add_row_lock(statement) if lock else statement)
    if application is None:
        raise NotFoundError(f"application_id={application_id}")
    return application
