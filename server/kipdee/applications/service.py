"""What a customer does with their applications. The caller holds the lock on the user."""

import uuid

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kipdee.applications.models import (
    REFERENCE_SEQUENCE,
    ApplicationCollateral,
    ApplicationStatus,
    LoanApplication,
)
from kipdee.applications.queries import get_application
from kipdee.applications.rules import check_complete, check_editable, check_product_ranges
from kipdee.applications.schemas import ApplicationCreate, ApplicationSubmit, ApplicationUpdate
from kipdee.applications.status import change_application_status
from kipdee.clock import get_current_time
from kipdee.collateral.service import check_collateral_usable
from kipdee.errors import ConflictError, ErrorCode
from kipdee.kyc.service import check_kyc_approved
from kipdee.products.models import LoanProduct
from kipdee.products.service import get_active_product
from kipdee.transitions import check_version

MAX_APPLICATIONS_PER_USER = 200


async def create_application(
    session: AsyncSession, user_id: uuid.UUID, body: ApplicationCreate
) -> LoanApplication:
    if body.id and await session.scalar(select(exists().where(LoanApplication.id == body.id))):
        return await update_application(session, user_id, body.id, body)
    await check_kyc_approved(session, user_id)
    await check_application_count(session, user_id)
    application = LoanApplication(id=body.id, user_id=user_id, collateral_links=[])
    return await save_draft(session, application, body)


async def update_application(
    session: AsyncSession, user_id: uuid.UUID, application_id: uuid.UUID, body: ApplicationUpdate
) -> LoanApplication:
    application = await get_application(session, user_id, application_id, lock=True)
    check_editable(application)
    return await save_draft(session, application, body)


async def delete_application(
    session: AsyncSession, user_id: uuid.UUID, application_id: uuid.UUID
) -> None:
    application = await get_application(session, user_id, application_id, lock=True)
    check_editable(application)
    await session.delete(application)


async def submit_application(
    session: AsyncSession, user_id: uuid.UUID, application_id: uuid.UUID, body: ApplicationSubmit
) -> LoanApplication:
    application = await get_application(session, user_id, application_id, lock=True)
    if application.submitted_at is not None:
        return application

    check_version(application.version, body.version)
    await check_kyc_approved(session, user_id)
    product = await get_active_product(session, application.product_id)
    if product.max_apr != body.max_apr:
        raise ConflictError(
            ErrorCode.MAX_APR_CHANGED,
            f"maxApr={body.max_apr} differs from current max_apr={product.max_apr}",
        )
    check_complete(application)
    check_product_ranges(application, product)
    await check_collateral_usable(session, user_id, application.collateral_ids)

    application.reference = f"KD-{await session.scalar(select(REFERENCE_SEQUENCE.next_value()))}"
    application.declared_at = application.submitted_at = get_current_time()
    copy_product(application, product)
    await change_application_status(session, application, ApplicationStatus.SUBMITTED)
    return await get_application(session, user_id, application_id)


async def withdraw_application(
    session: AsyncSession, user_id: uuid.UUID, application_id: uuid.UUID
) -> LoanApplication:
    application = await get_application(session, user_id, application_id, lock=True)
    if application.status is ApplicationStatus.WITHDRAWN:
        return application
    await change_application_status(session, application, ApplicationStatus.WITHDRAWN)
    return await get_application(session, user_id, application_id)


async def check_application_count(session: AsyncSession, user_id: uuid.UUID) -> None:
    result = await session.execute(select(func.count()).where(LoanApplication.user_id == user_id))
    if result.scalar_one() >= MAX_APPLICATIONS_PER_USER:
        raise ConflictError(
            ErrorCode.APPLICATION_LIMIT_REACHED,
            f"user_id={user_id} has {MAX_APPLICATIONS_PER_USER} applications",
        )


async def save_draft(
    session: AsyncSession, application: LoanApplication, body: ApplicationUpdate
) -> LoanApplication:
    product = await get_active_product(session, body.product_id or application.product_id)
    if body.collateral_ids is not None:
        await check_collateral_usable(session, application.user_id, body.collateral_ids)
        link_collateral(application, set(body.collateral_ids))
    application.assign_values(
        body.model_dump(exclude_unset=True, exclude={"id", "product_id", "collateral_ids"})
    )
    check_product_ranges(application, product)
    copy_product(application, product)
    # A repeated request changes nothing, so it keeps the `version` that Review displays.
    if session.is_modified(application):
        application.mark_updated()
    session.add(application)
    await session.flush()
    return await get_application(session, application.user_id, application.id)


def link_collateral(application: LoanApplication, collateral_ids: set[uuid.UUID]) -> None:
    if collateral_ids != set(application.collateral_ids):
        application.collateral_links = [
            ApplicationCollateral(collateral_id=collateral_id) for collateral_id in collateral_ids
        ]


def copy_product(application: LoanApplication, product: LoanProduct) -> None:
    application.product_id = product.id
    application.product_name_lo = product.name_lo
    application.product_name_en = product.name_en
    application.product_category = product.category
    application.max_apr = product.max_apr
