import uuid
from collections.abc import Sequence
from typing import Literal

from sqlalchemy import Select, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import selectinload

from kipdee.applications.models import ApplicationStatus, LoanApplication
from kipdee.applications.status import UNDECIDED_STATUSES
from kipdee.console.queries.search import SearchResult
from kipdee.errors import NotFoundError

ApplicationFilter = Literal[
    "undecided",
    "submitted",
    "under_review",
    "approved",
    "disbursed",
    "rejected",
    "withdrawn",
    "all",
]


def select_submitted_applications() -> Select[LoanApplication]:
    # A draft is private to the customer.
    return select(LoanApplication).where(LoanApplication.status != ApplicationStatus.DRAFT)


def select_application_queue(
    status: ApplicationFilter, search: SearchResult
) -> Select[LoanApplication]:
    statement = select_submitted_applications().where(search.match_applications())
    if status == "undecided":
        statement = statement.where(LoanApplication.status.in_(UNDECIDED_STATUSES))
    elif status != "all":
        statement = statement.filter_by(status=status)
    return statement.order_by(LoanApplication.submitted_at, LoanApplication.id)


async def get_application(session: AsyncSession, application_id: uuid.UUID) -> LoanApplication:
    application = await session.scalar(
        select_submitted_applications()
        .filter_by(id=application_id)
        .options(selectinload(LoanApplication.timeline))
    )
    if application is None:
        raise NotFoundError(f"application_id={application_id}")
    return application


async def list_customer_applications(
    session: AsyncSession, user_id: uuid.UUID
) -> Sequence[LoanApplication]:
    applications = await session.scalars(
        select_submitted_applications()
        .filter_by(user_id=user_id)
        .order_by(LoanApplication.submitted_at.desc())
    )
    return applications.all()
