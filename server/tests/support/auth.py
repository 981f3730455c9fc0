from kipdee.institution.privacy_notice import PRIVACY_NOTICE
from tests.support.factory import PASSWORD
from tests.support.outbox import receive_code

NEW_PASSWORD = "new-password-3"
WRONG_PASSWORD = "wrong-password-4"
REGISTRATION = {
    "identifier": "020 5555 1234",
    "password": "rice-field-7",
    "language": "en",
    "privacyNoticeVersion": PRIVACY_NOTICE.version,
}


async def post_registration(client, **overrides):
    return await client.post("/auth/register", json=REGISTRATION | overrides)


async def start_registration(client, engine, **overrides):
    """Return the body that verifies a new registration."""
    response = await post_registration(client, **overrides)
    return {"challengeId": response.json()["challengeId"], "code": await receive_code(engine)}


async def post_forgot(client, identifier):
    return await client.post("/auth/forgot", json={"identifier": identifier})


async def start_password_reset(client, engine, identifier):
    """Return the body that sets the password of `identifier` to NEW_PASSWORD."""
    response = await post_forgot(client, identifier)
    return {
        "challengeId": response.json()["challengeId"],
        "code": await receive_code(engine),
        "newPassword": NEW_PASSWORD,
    }


def replace_code(answer):
    return answer | {"code": "111111" if answer["code"] == "000000" else "000000"}


async def post_login(client, identifier, password=PASSWORD):
    return await client.post("/auth/login", json={"identifier": identifier, "password": password})


async def post_wrong_passwords(client, identifier, attempt_count):
    for _ in range(attempt_count):
        await post_login(client, identifier, WRONG_PASSWORD)


async def post_refresh(client, refresh_token):
    return await client.post("/auth/refresh", json={"refreshToken": refresh_token})


async def get_account(client, access_token):
    return await client.get("/me", headers={"Authorization": f"Bearer {access_token}"})
