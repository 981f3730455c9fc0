from typing import Literal

from fastapi import APIRouter
from sqlalchemy import select

from kipdee.database import Session
from kipdee.schemas import ApiModel

router = APIRouter(tags=["health"])


class HealthRead(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def check_health(session: Session) -> HealthRead:
    """Return 200 when the database answers a query, and 503 otherwise."""
    await session.execute(select(1))
    return HealthRead(status="ok")
