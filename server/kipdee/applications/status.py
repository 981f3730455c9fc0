from sqlalchemy.ext.asyncio import AsyncSession

from kipdee.activity.models import ActivityKind
from kipdee.activity.service import enqueue_officer_update, record_activity
from kipdee.applications.models import (
    ApplicationStatus,
    ApplicationTimelineEntry,
    LoanApplication,
    TimelineEntryKind,
)
from kipdee.transitions import check_transition

APPLICATION_TRANSITIONS = {
    ApplicationStatus.DRAFT: {ApplicationStatus.SUBMITTED},
    ApplicationStatus.SUBMITTED: {ApplicationStatus.UNDER_REVIEW, ApplicationStatus.WITHDRAWN},
    ApplicationStatus.UNDER_REVIEW: {
        ApplicationStatus.APPROVED,
        ApplicationStatus.REJECTED,
        ApplicationStatus.WITHDRAWN,
    },
    ApplicationStatus.APPROVED: {ApplicationStatus.DISBURSED},
    ApplicationStatus.REJECTED: set(),
    ApplicationStatus.WITHDRAWN: set(),
    ApplicationStatus.DISBURSED: set(),
}
UNDECIDED_STATUSES = {ApplicationStatus.SUBMITTED, ApplicationStatus.UNDER_REVIEW}
LOAN_STATUSES = {ApplicationStatus.APPROVED, ApplicationStatus.DISBURSED}
DECIDED_STATUSES = LOAN_STATUSES | {ApplicationStatus.REJECTED}


async def change_application_status(
    session: AsyncSession,
    application: LoanApplication,
    status: ApplicationStatus,
    *,
    note: str | None = None,
) -> None:
    """Move the locked `application` to `status` and record the change."""
    check_transition(APPLICATION_TRANSITIONS, application.status, status)
    application.status = status
    add_timeline_entry(session, application, TimelineEntryKind.STATUS_CHANGED, note)
    is_submission = status is ApplicationStatus.SUBMITTED
    kind = ActivityKind.APP_SUBMITTED if is_submission else ActivityKind.APP_STATUS
    await record_activity(session, kind, application)
    if status in DECIDED_STATUSES or note:
        await enqueue_officer_update(session, application.user_id)


def add_timeline_entry(
    session: AsyncSession, application: LoanApplication, kind: TimelineEntryKind, note: str | None
) -> None:
    application.officer_note = note or application.officer_note
    session.add(
        ApplicationTimelineEntry(
            application_id=application.id,
            kind=kind,
            status=application.status,
            note=note,
            approved_amount=application.approved_amount,
            approved_term_months=application.approved_term_months,
            approved_apr=application.approved_apr,
        )
    )
