# fastapi-users' UserProtocol declares `email: str`; a customer may have only a phone number.
# mypy: disable-error-code="type-var"
"""Resolves the bearer token of a request to its customer, through fastapi-users."""

import uuid
from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from fastapi_users import BaseUserManager, FastAPIUsers
from fastapi_users.authentication import AuthenticationBackend, BearerTransport
from fastapi_users.db import BaseUserDatabase

from kipdee.auth.models import User
from kipdee.auth.sessions import end_auth_session, find_session_user, start_auth_session
from kipdee.auth.tokens import decode_token
from kipdee.auth.users import lock_active_user
from kipdee.database import Session
from kipdee.passwords import password_helper

UserManager = BaseUserManager[User, uuid.UUID]


class AuthSessionStrategy:
    """A fastapi-users `Strategy` whose JWT is valid only while its `AuthSession` exists."""

    def __init__(self, session: Session) -> None:
        self.session = session

    async def read_token(self, token: str | None, user_manager: UserManager) -> User | None:
        return await find_session_user(self.session, decode_token(token or "", "access"))

    # The protocol requires these two. The routes call the services, for the refresh token.
    async def write_token(self, user: User) -> str:
        return (await start_auth_session(self.session, user.id)).access_token

    async def destroy_token(self, token: str, user: User) -> None:
        await end_auth_session(self.session, token)


async def get_strategy(session: Session) -> AuthSessionStrategy:
    return AuthSessionStrategy(session)


async def get_user_manager() -> UserManager:
    return BaseUserManager(BaseUserDatabase(), password_helper)


backend = AuthenticationBackend("bearer", BearerTransport("auth/login"), get_strategy)
get_current_user = FastAPIUsers(get_user_manager, [backend]).current_user(active=True)
CurrentUser = Annotated[User, Depends(get_current_user)]


async def lock_current_user(session: Session, user: CurrentUser) -> User:
    return await lock_active_user(session, user.id)


# For writing routes: repeated or parallel requests of one customer run one after another.
LockedUser = Annotated[User, Depends(lock_current_user)]
BearerCredentials = Annotated[HTTPAuthorizationCredentials, Depends(HTTPBearer())]
