"""What a customer does with their collateral. The caller holds the lock on the user."""

import uuid
from collections.abc import Collection

from sqlalchemy import exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from kipdee.activity.models import ActivityKind
from kipdee.activity.service import delete_activity, record_activity
from kipdee.collateral.models import Collateral, CollateralPhoto, CollateralStatus
from kipdee.collateral.queries import get_collateral
from kipdee.collateral.schemas import CollateralCreate, CollateralUpdate
from kipdee.collateral.status import change_collateral_status
from kipdee.database import add_row_lock
from kipdee.errors import ConflictError, ErrorCode, NotFoundError
from kipdee.media.service import check_media_ownership

MAX_COLLATERAL_PER_USER = 200


async def create_collateral(
    session: AsyncSession, user_id: uuid.UUID, body: CollateralCreate
) -> Collateral:
    if body.id and await session.scalar(select(exists().where(Collateral.id == body.id))):
        return await update_collateral(session, user_id, body.id, body)
    await check_collateral_count(session, user_id)
    collateral = Collateral(id=body.id, user_id=user_id, photos=[], applications=[])
    await assign_contents(session, collateral, body)
    session.add(collateral)
    await session.flush()
    await record_activity(session, ActivityKind.COLLATERAL_ADDED, collateral)
    return collateral


async def update_collateral(
    session: AsyncSession,
    user_id: uuid.UUID,
    collateral_id: uuid.UUID,
    body: CollateralCreate | CollateralUpdate,
) -> Collateral:
    collateral = await lock_editable_collateral(session, user_id, collateral_id)
    await assign_contents(session, collateral, body)
    # A repeated request changes nothing, so it keeps an officer's decision.
    if session.is_modified(collateral):
        collateral.mark_updated()
        mark_drafts_updated(collateral)
        if collateral.status is not CollateralStatus.UNVERIFIED:
            await change_collateral_status(session, collateral, CollateralStatus.UNVERIFIED)
        await session.flush()
    return collateral


async def delete_collateral(
    session: AsyncSession, user_id: uuid.UUID, collateral_id: uuid.UUID
) -> None:
    collateral = await lock_editable_collateral(session, user_id, collateral_id)
    mark_drafts_updated(collateral)
    await delete_activity(session, collateral)
    await session.delete(collateral)


async def check_collateral_usable(
    session: AsyncSession, user_id: uuid.UUID, collateral_ids: Collection[uuid.UUID]
) -> None:
    """Lock the items, and check that the customer owns each and that none is rejected."""
    statement = select(Collateral).where(
        Collateral.user_id == user_id, Collateral.id.in_(collateral_ids)
    )
    items_by_id = {item.id: item for item in await session.scalars(add_row_lock(statement))}
    for collateral_id in collateral_ids:
        if collateral_id not in items_by_id:
            raise NotFoundError(f"collateral_id={collateral_id}")
        if items_by_id[collateral_id].status is CollateralStatus.REJECTED:
            raise ConflictError(
                ErrorCode.COLLATERAL_REJECTED, f"collateral_id={collateral_id} is rejected"
            )


async def check_collateral_count(session: AsyncSession, user_id: uuid.UUID) -> None:
    result = await session.execute(select(func.count()).where(Collateral.user_id == user_id))
    if result.scalar_one() >= MAX_COLLATERAL_PER_USER:
        raise ConflictError(
            ErrorCode.COLLATERAL_LIMIT_REACHED,
            f"user_id={user_id} has {MAX_COLLATERAL_PER_USER} collateral items",
        )


async def lock_editable_collateral(
    session: AsyncSession, user_id: uuid.UUID, collateral_id: uuid.UUID
) -> Collateral:
    collateral = await get_collateral(session, user_id, collateral_id, lock=True)
    if applications := collateral.locking_applications:
        raise ConflictError(
            ErrorCode.COLLATERAL_LOCKED,
            f"collateral_id={collateral_id} is linked to application_id={applications[0].id}",
        )
    return collateral


async def assign_contents(
    session: AsyncSession, collateral: Collateral, body: CollateralCreate | CollateralUpdate
) -> None:
    if body.photo_keys is not None and body.photo_keys != collateral.photo_keys:
        await check_media_ownership(session, collateral.user_id, body.photo_keys)
        collateral.photos = [
            CollateralPhoto(storage_key=key, sort_index=index)
            for index, key in enumerate(body.photo_keys)
        ]
    collateral.assign_values(body.model_dump(exclude_none=True, exclude={"id", "photo_keys"}))


def mark_drafts_updated(collateral: Collateral) -> None:
    """Make a submit fail if it was reviewed with the item's previous contents."""
    for application in collateral.applications:
        application.mark_updated()
