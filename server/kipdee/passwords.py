"""Password rule and hashing, for customers and staff."""

import asyncio
import unicodedata
from concurrent.futures import ThreadPoolExecutor

from fastapi_users.password import PasswordHelper
from pwdlib import PasswordHash
from pwdlib.hashers.argon2 import Argon2Hasher

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 128

# OWASP's Argon2id parameters.
password_helper = PasswordHelper(
    PasswordHash([Argon2Hasher(memory_cost=19 * 1024, time_cost=2, parallelism=1)])
)
# One thread bounds the memory and the share of the event loop that concurrent sign-ins use.
hash_executor = ThreadPoolExecutor(max_workers=1, thread_name_prefix="password-hash")


def is_strong_password(password: str) -> bool:
    return (
        len(password) >= MIN_PASSWORD_LENGTH
        and any(character.isalpha() for character in password)
        and any(character.isdecimal() for character in password)
    )


async def hash_password(password: str) -> str:
    return await asyncio.get_running_loop().run_in_executor(
        hash_executor, password_helper.hash, unicodedata.normalize("NFC", password)
    )


async def verify_password(password: str, hashed_password: str | None) -> bool:
    """`hashed_password=None` (no such account) takes as long as a wrong password."""
    if hashed_password is None:
        await hash_password(password)
        return False
    is_match, _ = await asyncio.get_running_loop().run_in_executor(
        hash_executor,
        password_helper.verify_and_update,
        unicodedata.normalize("NFC", password),
        hashed_password,
    )
    return is_match
