from dataclasses import dataclass
from datetime import datetime, time, timedelta

from sqlalchemy import func, literal, select, union_all
from sqlalchemy.ext.asyncio import AsyncSession

from kipdee.applications.models import LoanApplication
from kipdee.applications.status import UNDECIDED_STATUSES
from kipdee.clock import LOCAL_TIME_ZONE, get_local_date
from kipdee.collateral.models import Collateral, CollateralStatus
from kipdee.deletion.models import DeletionRequest, DeletionStatus
from kipdee.kyc.models import KycProfile, KycStatus

CHART_WEEK_COUNT = 12
WEEK = timedelta(weeks=1)

# Queue name, the column that holds when a record entered the queue, and the queue's condition.
QUEUES = (
    ("kyc", KycProfile.submitted_at, KycProfile.status == KycStatus.PENDING),
    ("applications", LoanApplication.submitted_at, LoanApplication.status.in_(UNDECIDED_STATUSES)),
    ("collateral", Collateral.updated_at, Collateral.status == CollateralStatus.UNVERIFIED),
    ("deletion", DeletionRequest.created_at, DeletionRequest.status == DeletionStatus.OPEN),
)
SELECT_QUEUE_SUMMARIES = union_all(
    *(
        select(literal(name), func.count(), func.min(entered_at)).where(condition)
        for name, entered_at, condition in QUEUES
    )
)


@dataclass(frozen=True)
class QueueSummary:
    size: int
    oldest_entered_at: datetime | None


@dataclass(frozen=True)
class WeekTotal:
    start_time: datetime
    application_count: int = 0
    amount: int = 0


async def summarize_queues(session: AsyncSession) -> dict[str, QueueSummary]:
    rows = await session.execute(SELECT_QUEUE_SUMMARIES)
    return {name: QueueSummary(size, entered_at) for name, size, entered_at in rows}


async def list_week_totals(session: AsyncSession) -> list[WeekTotal]:
    """Total the submitted applications by week, oldest first. A week starts on local Monday."""
    today = get_local_date()
    monday = datetime.combine(today - timedelta(days=today.weekday()), time.min, LOCAL_TIME_ZONE)
    start_times = [monday - WEEK * index for index in reversed(range(CHART_WEEK_COUNT))]
    week_start = func.date_bin(WEEK, LoanApplication.submitted_at, start_times[0])
    rows = await session.execute(
        select(week_start, func.count(), func.coalesce(func.sum(LoanApplication.amount), 0))
        .where(LoanApplication.submitted_at >= start_times[0])
        .group_by(week_start)
    )
    totals = {start: WeekTotal(start, count, int(amount)) for start, count, amount in rows}
    return [totals.get(start_time, WeekTotal(start_time)) for start_time in start_times]
