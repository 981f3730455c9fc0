from fastapi import APIRouter, Depends

from kipdee.auth import challenges, service, sessions
from kipdee.auth.dependencies import BearerCredentials, CurrentUser, LockedUser
from kipdee.auth.models import User
from kipdee.auth.schemas import (
    ChallengeAnswer,
    ChallengeRead,
    ChallengeResend,
    Credentials,
    PasswordResetAnswer,
    PasswordResetCreate,
    PasswordUpdate,
    RegistrationCreate,
    TokenRefresh,
    TokensRead,
    UserRead,
    UserUpdate,
)
from kipdee.auth.tokens import decode_token
from kipdee.database import Session
from kipdee.rate_limits.dependencies import limit_ip_address

router = APIRouter(tags=["auth"])
IP_LIMITED = [Depends(limit_ip_address)]


@router.post("/auth/register", dependencies=IP_LIMITED)
async def start_registration(session: Session, body: RegistrationCreate) -> ChallengeRead:
    """Send a registration code."""
    return await service.start_registration(session, body)


@router.post("/auth/verify", dependencies=IP_LIMITED)
async def complete_registration(session: Session, body: ChallengeAnswer) -> TokensRead:
    """Check a registration code, create the account and sign in."""
    return await service.complete_registration(session, body)


@router.post("/auth/resend", dependencies=IP_LIMITED)
async def resend_code(session: Session, body: ChallengeResend) -> ChallengeRead:
    """Send the code of a challenge again."""
    return await challenges.resend_code(session, body.challenge_id)


@router.post("/auth/login", dependencies=IP_LIMITED)
async def sign_in(session: Session, body: Credentials) -> TokensRead:
    """Sign in with an identifier and a password."""
    return await service.sign_in(session, body)


@router.post("/auth/forgot", dependencies=IP_LIMITED)
async def start_password_reset(session: Session, body: PasswordResetCreate) -> ChallengeRead:
    """Send a password reset code."""
    return await service.start_password_reset(session, body.identifier)


@router.post("/auth/reset", dependencies=IP_LIMITED)
async def complete_password_reset(session: Session, body: PasswordResetAnswer) -> TokensRead:
    """Check a reset code, set the password, revoke the other sessions and sign in."""
    return await service.complete_password_reset(session, body)


@router.post("/auth/refresh")
async def refresh_tokens(session: Session, body: TokenRefresh) -> TokensRead:
    """Exchange a refresh token for new tokens."""
    return await sessions.refresh_auth_session(session, body.refresh_token)


@router.post("/auth/logout", status_code=204)
async def sign_out(session: Session, bearer: BearerCredentials) -> None:
    """Revoke the session of the access token, which may be expired."""
    await sessions.end_auth_session(session, bearer.credentials)


@router.post("/auth/change-password", status_code=204)
async def change_password(
    session: Session, user: CurrentUser, bearer: BearerCredentials, body: PasswordUpdate
) -> None:
    """Change the password and revoke the other sessions."""
    claims = decode_token(bearer.credentials, "access")
    await service.change_password(session, user, claims.auth_session_id, body)


@router.get("/me", response_model=UserRead)
async def get_user(user: CurrentUser) -> User:
    """Return the customer's account."""
    return user


@router.patch("/me", response_model=UserRead)
async def update_user(user: LockedUser, body: UserUpdate) -> User:
    """Set the language of the customer's messages."""
    user.language = body.language
    return user
