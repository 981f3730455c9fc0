from datetime import timedelta

from fastapi import Request

from kipdee.database import Session
from kipdee.rate_limits.service import RateLimit, commit_hit

# Far above the per-identifier limits, because mobile carriers share addresses among customers.
IP_ADDRESS_LIMIT = RateLimit("requests_per_ip_address", 1000, timedelta(minutes=15))


async def limit_ip_address(request: Request, session: Session) -> None:
    await commit_hit(session, IP_ADDRESS_LIMIT, request.client.host if request.client else "")
