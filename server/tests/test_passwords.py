import pytest

from kipdee.passwords import hash_password, is_strong_password, verify_password


@pytest.mark.parametrize(
    ("password", "expected"),
    [
        ("abcdefg1", True),
        ("ສະບາຍດີ໑", True),
        ("abcdef1", False),
        ("abcdefgh", False),
        ("12345678", False),
    ],
)
def test_password_needs_8_characters_with_a_letter_and_a_digit(password, expected):
    assert is_strong_password(password) is expected


async def test_hash_is_argon2id():
    assert (await hash_password("rice-field-7")).startswith("$argon2id$")


@pytest.mark.parametrize(
    ("password", "expected"),
    [
        ("caf\u00e9-noy-1", True),
        ("cafe\u0301-noy-1", True),
        ("Caf\u00e9-noy-1", False),
        ("caf\u00e9-noy-1 ", False),
    ],
)
async def test_verify_ignores_only_the_unicode_composition(password, expected):
    hashed_password = await hash_password("cafe\u0301-noy-1")

    assert await verify_password(password, hashed_password) is expected


async def test_verify_returns_false_without_a_hash():
    assert await verify_password("rice-field-7", None) is False
