"""Registration, sign-in and password changes."""

import uuid
from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from kipdee.auth.challenges import complete_challenge, start_challenge
from kipdee.auth.models import AuthSession, Challenge, ChallengePurpose, User
from kipdee.auth.schemas import (
    ChallengeAnswer,
    ChallengeRead,
    Credentials,
    PasswordResetAnswer,
    PasswordUpdate,
    RegistrationCreate,
    TokensRead,
)
from kipdee.auth.sessions import revoke_auth_sessions, start_auth_session
from kipdee.auth.users import (
    find_user,
    get_identifier_values,
    lock_challenge_user,
)
from kipdee.credentials import authenticate_account
from kipdee.errors import (
    AuthenticationError,
    ConflictError,
    ErrorCode,
    FieldErrorCode,
    InvalidInputError,
    NotFoundError,
)
from kipdee.institution.privacy_notice import PRIVACY_NOTICE
from kipdee.passwords import hash_password
from kipdee.rate_limits.service import RateLimit, clear_hits

WRONG_PASSWORD_LIMIT = RateLimit("wrong_passwords", 10, timedelta(minutes=15))


async def start_registration(session: AsyncSession, body: RegistrationCreate) -> ChallengeRead:
    if body.privacy_notice_version != PRIVACY_NOTICE.version:
        raise ConflictError(
            ErrorCode.PRIVACY_NOTICE_CHANGED,
            f"privacyNoticeVersion differs from current version={PRIVACY_NOTICE.version}",
        )
    challenge = Challenge(
        purpose=ChallengePurpose.REGISTRATION,
        identifier=body.identifier,
        language=body.language,
        hashed_password=await hash_password(body.password),
        privacy_notice_version=body.privacy_notice_version,
    )
    return await start_challenge(session, challenge)


async def complete_registration(session: AsyncSession, answer: ChallengeAnswer) -> TokensRead:
    challenge = await complete_challenge(session, answer, ChallengePurpose.REGISTRATION)
    user_id = await session.scalar(
        insert(User)
        .values(
            **get_identifier_values(challenge.identifier),
            hashed_password=challenge.hashed_password,
            language=challenge.language,
            privacy_notice_version=challenge.privacy_notice_version,
            privacy_notice_accepted_at=challenge.created_at,
        )
        .on_conflict_do_nothing()
        .returning(User.id)
    )
    if user_id is None:
        raise ConflictError(
            ErrorCode.CHALLENGE_COMPLETED, "another challenge registered this identifier"
        )
    return await start_auth_session(session, user_id)


async def sign_in(session: AsyncSession, credentials: Credentials) -> TokensRead:
    user = await authenticate_user(session, credentials.identifier, credentials.password)
    if user is None:
        raise AuthenticationError(
            ErrorCode.INVALID_CREDENTIALS, "identifier or password does not match"
        )
    return await start_auth_session(session, user.id)


async def start_password_reset(session: AsyncSession, identifier: str) -> ChallengeRead:
    challenge = Challenge(purpose=ChallengePurpose.PASSWORD_RESET, identifier=identifier)
    return await start_challenge(session, challenge)


async def complete_password_reset(session: AsyncSession, answer: PasswordResetAnswer) -> TokensRead:
    # A deletion also locks the user before their challenges; the other order can deadlock.
    user = await lock_challenge_user(session, answer.challenge_id)
    challenge = await complete_challenge(session, answer, ChallengePurpose.PASSWORD_RESET)
    if user is None:
        raise NotFoundError(f"user of challenge_id={challenge.id}")
    user.hashed_password = await hash_password(answer.new_password)
    await revoke_auth_sessions(session, AuthSession.user_id == user.id)
    await clear_hits(session, WRONG_PASSWORD_LIMIT, challenge.identifier)
    return await start_auth_session(session, user.id)


async def change_password(
    session: AsyncSession, user: User, auth_session_id: uuid.UUID, body: PasswordUpdate
) -> None:
    assert user.identifier is not None, "an active user has an identifier"
    if await authenticate_user(session, user.identifier, body.current_password) is None:
        raise InvalidInputError({"currentPassword": FieldErrorCode.WRONG_PASSWORD})
    user.hashed_password = await hash_password(body.new_password)
    await revoke_auth_sessions(
        session, (AuthSession.user_id == user.id) & (AuthSession.id != auth_session_id)
    )


async def authenticate_user(session: AsyncSession, identifier: str, password: str) -> User | None:
    user = await find_user(session, identifier)
    return await authenticate_account(session, user, password, WRONG_PASSWORD_LIMIT, identifier)
