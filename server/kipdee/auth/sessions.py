"""Starts, refreshes and revokes `AuthSession` rows."""

import uuid
from datetime import timedelta

from sqlalchemy import ColumnElement, bindparam, delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from kipdee.auth.models import AuthSession, User
from kipdee.auth.schemas import TokensRead
from kipdee.auth.tokens import TokenClaims, create_tokens, decode_token
from kipdee.clock import get_current_time
from kipdee.errors import AuthenticationError, ErrorCode
from kipdee.live_updates.notifications import Notification, publish_notification

REFRESH_TOKEN_LIFETIME = timedelta(days=30)
# Built once, because every authenticated request runs it.
SELECT_SESSION_USER = (
    select(User).join(AuthSession).where(AuthSession.id == bindparam("auth_session_id"))
)


class RefreshTokenReuseError(AuthenticationError):
    commits_transaction = True


async def start_auth_session(session: AsyncSession, user_id: uuid.UUID) -> TokensRead:
    auth_session = AuthSession(
        user_id=user_id, expires_at=get_current_time() + REFRESH_TOKEN_LIFETIME
    )
    session.add(auth_session)
    await session.flush()
    return create_tokens(auth_session)


async def find_session_user(session: AsyncSession, claims: TokenClaims) -> User | None:
    return await session.scalar(SELECT_SESSION_USER, {"auth_session_id": claims.auth_session_id})


async def refresh_auth_session(session: AsyncSession, refresh_token: str) -> TokensRead:
    """Rotate the tokens. The previous generation gets the current one, as after a lost response."""
    claims = decode_token(refresh_token, "refresh")
    auth_session = await session.get(AuthSession, claims.auth_session_id, with_for_update=True)
    if auth_session is None:
        user = await session.get(User, claims.user_id)
        is_deleted = user is not None and not user.is_active
        code = ErrorCode.ACCOUNT_DELETED if is_deleted else ErrorCode.UNAUTHENTICATED
        raise AuthenticationError(code, f"auth_session_id={claims.auth_session_id} is revoked")

    if claims.generation == auth_session.generation:
        auth_session.generation += 1
        auth_session.expires_at = get_current_time() + REFRESH_TOKEN_LIFETIME
    elif claims.generation != auth_session.generation - 1:
        await revoke_auth_sessions(session, AuthSession.id == auth_session.id)
        raise RefreshTokenReuseError(
            ErrorCode.UNAUTHENTICATED,
            f"generation={claims.generation} was reused at generation={auth_session.generation}",
        )
    return create_tokens(auth_session)


async def end_auth_session(session: AsyncSession, access_token: str) -> None:
    claims = decode_token(access_token, "access", allow_expired=True)
    await revoke_auth_sessions(session, AuthSession.id == claims.auth_session_id)


async def revoke_auth_sessions(session: AsyncSession, condition: ColumnElement[bool]) -> None:
    """Delete the sessions that match `condition` and close their WebSockets."""
    revoked_rows = await session.execute(
        delete(AuthSession).where(condition).returning(AuthSession.id, AuthSession.user_id)
    )
    for auth_session_id, user_id in revoked_rows:
        await publish_notification(
            session, Notification(user_id=user_id, revoked_auth_session_id=auth_session_id)
        )
