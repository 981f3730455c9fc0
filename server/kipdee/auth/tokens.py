import uuid
from datetime import datetime, timedelta
from functools import cache
from typing import Literal

import jwt
from pydantic import BaseModel, Field, SecretStr

from kipdee.auth.models import AuthSession
from kipdee.auth.schemas import TokensRead
from kipdee.clock import get_current_time
from kipdee.errors import AuthenticationError, ErrorCode
from kipdee.settings import get_settings

ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)
ALGORITHM = "HS256"

Audience = Literal["access", "refresh"]


class TokenClaims(BaseModel):
    user_id: uuid.UUID = Field(alias="sub")
    auth_session_id: uuid.UUID = Field(alias="sid")
    generation: int = Field(alias="gen")
    expires_at: datetime = Field(alias="exp")


@cache
def load_signing_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), ALGORITHM)


def encode_token(auth_session: AuthSession, audience: Audience, expires_at: datetime) -> str:
    claims = {
        "sub": str(auth_session.user_id),
        "sid": str(auth_session.id),
        "gen": auth_session.generation,
        "aud": audience,
        "exp": expires_at,
    }
    return jwt.encode(claims, load_signing_key(get_settings().secret_key), ALGORITHM)


def decode_token(token: str, audience: Audience, *, allow_expired: bool = False) -> TokenClaims:
    try:
        claims = jwt.decode(
            token,
            load_signing_key(get_settings().secret_key),
            [ALGORITHM],
            audience=audience,
            options={"verify_exp": not allow_expired},
        )
    except jwt.InvalidTokenError as error:
        raise AuthenticationError(
            ErrorCode.UNAUTHENTICATED, f"{audience} token is invalid or expired"
        ) from error
    return TokenClaims.model_validate(claims)


def create_tokens(auth_session: AuthSession) -> TokensRead:
    access_expires_at = get_current_time() + ACCESS_TOKEN_LIFETIME
    return TokensRead(
        access_token=encode_token(auth_session, "access", access_expires_at),
        refresh_token=encode_token(auth_session, "refresh", auth_session.expires_at),
        user_id=auth_session.user_id,
    )
