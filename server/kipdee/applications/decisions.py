"""What an officer does with an application."""

from sqlalchemy.ext.asyncio import AsyncSession

from kipdee.activity.models import ActivityKind
from kipdee.activity.service import enqueue_officer_update, record_activity
from kipdee.applications.models import (
    ApplicationRejectionReason,
    ApplicationStatus,
    LoanApplication,
    TimelineEntryKind,
)
from kipdee.applications.rules import check_approved_terms
from kipdee.applications.schemas import ApprovedTerms
from kipdee.applications.status import add_timeline_entry, change_application_status
from kipdee.audit.decisions import Decision, begin_decision
from kipdee.audit.models import AuditAction
from kipdee.errors import ConflictError, ErrorCode, FieldErrorCode, InvalidInputError
from kipdee.products.models import LoanProduct


async def start_review(session: AsyncSession, decision: Decision) -> None:
    action = AuditAction.APPLICATION_REVIEW_STARTED
    application = await begin_decision(session, LoanApplication, decision, action)
    await change_application_status(
        session, application, ApplicationStatus.UNDER_REVIEW, note=decision.note
    )


async def approve_application(
    session: AsyncSession, decision: Decision, terms: ApprovedTerms
) -> None:
    action = AuditAction.APPLICATION_APPROVED
    application = await begin_decision(session, LoanApplication, decision, action)
    await assign_approved_terms(session, application, terms)
    await change_application_status(
        session, application, ApplicationStatus.APPROVED, note=decision.note
    )


async def reject_application(
    session: AsyncSession, decision: Decision, reason: ApplicationRejectionReason
) -> None:
    action = AuditAction.APPLICATION_REJECTED
    application = await begin_decision(session, LoanApplication, decision, action)
    application.rejection_reason = reason
    await change_application_status(
        session, application, ApplicationStatus.REJECTED, note=decision.note
    )


async def mark_disbursed(session: AsyncSession, decision: Decision) -> None:
    action = AuditAction.APPLICATION_DISBURSED
    application = await begin_decision(session, LoanApplication, decision, action)
    await change_application_status(
        session, application, ApplicationStatus.DISBURSED, note=decision.note
    )


async def correct_approved_terms(
    session: AsyncSession, decision: Decision, terms: ApprovedTerms
) -> None:
    action = AuditAction.APPLICATION_TERMS_CORRECTED
    application = await begin_decision(session, LoanApplication, decision, action)
    if application.status is not ApplicationStatus.APPROVED:
        raise ConflictError(
            ErrorCode.INVALID_TRANSITION, f"terms are read-only at status={application.status}"
        )
    await assign_approved_terms(session, application, terms)
    add_timeline_entry(session, application, TimelineEntryKind.TERMS_CORRECTED, decision.note)
    await record_activity(session, ActivityKind.APP_TERMS, application)
    await enqueue_officer_update(session, application.user_id)


async def add_note(session: AsyncSession, decision: Decision) -> None:
    if not decision.note:
        raise InvalidInputError({"note": FieldErrorCode.REQUIRED})
    action = AuditAction.APPLICATION_NOTE_ADDED
    application = await begin_decision(session, LoanApplication, decision, action)
    if application.status is ApplicationStatus.DRAFT:
        raise ConflictError(ErrorCode.INVALID_TRANSITION, "status=draft accepts no note")
    add_timeline_entry(session, application, TimelineEntryKind.NOTE_ADDED, decision.note)
    await record_activity(session, ActivityKind.APP_NOTE, application)
    await enqueue_officer_update(session, application.user_id)


async def assign_approved_terms(
    session: AsyncSession, application: LoanApplication, terms: ApprovedTerms
) -> None:
    product = await session.get_one(LoanProduct, application.product_id)
    check_approved_terms(application, product, terms)
    application.assign_values(terms.model_dump())
