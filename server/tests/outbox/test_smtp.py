import pytest
from aiosmtplib import SMTPAuthenticationError, SMTPException
from pydantic import SecretStr

from kipdee.outbox.models import OutboxMessage
from kipdee.outbox.smtp import SmtpMailer
from tests.support.smtp import PASSWORD, USERNAME, SmtpServer

SUBJECT = "ລະຫັດຢືນຢັນກີບດີ"
BODY = "ລະຫັດຢືນຢັນກີບດີ: 482913. ຢ່າບອກລະຫັດນີ້ໃຫ້ຜູ້ອື່ນ."


@pytest.fixture
async def server(tmp_path):
    async with SmtpServer(tmp_path) as server:
        yield server


async def send_message(server, recipient="noy@example.com", **overrides):
    mailer = SmtpMailer(server.create_worker_settings(**overrides))
    await mailer.send_message(OutboxMessage(recipient=recipient, subject=SUBJECT, body=BODY))


@pytest.mark.parametrize("tls_mode", ["starttls", "implicit"])
async def test_email_arrives_with_its_lao_subject_and_body(tmp_path, tls_mode):
    async with SmtpServer(tmp_path, tls_mode) as server:
        await send_message(server, smtp_tls_mode=tls_mode)

    email = await server.receive_email()
    assert (email["Subject"], email.get_content().strip()) == (SUBJECT, BODY)


async def test_email_has_the_headers_that_mail_providers_require(server):
    await send_message(server)

    assert {"From", "To", "Date", "Message-ID"} <= set(await server.receive_email())


@pytest.mark.parametrize(
    ("recipient", "expected_address"),
    [
        ("noy@example.com", "noy@example.com"),
        ("noy@ລາວ.example.com", "noy@xn--q7ce6a.example.com"),
        ("+8562055551234", "8562055551234@sms.example"),
    ],
)
async def test_message_goes_to_the_address_of_its_recipient(server, recipient, expected_address):
    await send_message(server, recipient)

    assert (await server.receive_email())["Delivered-To"] == expected_address


async def test_phone_message_has_no_subject(server):
    await send_message(server, "+8562055551234")

    assert "Subject" not in await server.receive_email()


async def test_send_succeeds_with_the_correct_password(server):
    await send_message(server, smtp_username=USERNAME, smtp_password=SecretStr(PASSWORD))

    assert server.envelopes.qsize() == 1


async def test_send_fails_with_a_wrong_password(server):
    with pytest.raises(SMTPAuthenticationError):
        await send_message(server, smtp_username=USERNAME, smtp_password=SecretStr("wrong"))


async def test_send_fails_when_the_server_offers_no_tls(tmp_path):
    async with SmtpServer(tmp_path, tls_mode=None) as server:
        with pytest.raises(SMTPException, match="STARTTLS"):
            await send_message(server)


async def test_send_fails_when_the_certificate_is_not_trusted(server):
    with pytest.raises(SMTPException, match="CERTIFICATE_VERIFY_FAILED"):
        await send_message(server, smtp_ca_file=None)
