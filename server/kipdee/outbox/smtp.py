from email.message import EmailMessage
from email.utils import formatdate, make_msgid

import aiosmtplib
from email_validator import validate_email

from kipdee.outbox.models import OutboxMessage
from kipdee.settings import WorkerSettings

SMTP_TIMEOUT_SECONDS = 10


class SmtpMailer:
    """Sends over TLS with a verified certificate, and fails rather than send in plain text."""

    def __init__(self, settings: WorkerSettings) -> None:
        self.settings = settings

    async def send_message(self, message: OutboxMessage) -> None:
        settings = self.settings
        address = self._get_email_address(message.recipient)
        await aiosmtplib.send(
            self._create_email(address, message),
            recipients=[address],
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value(),
            use_tls=settings.smtp_tls_mode == "implicit",
            start_tls=settings.smtp_tls_mode == "starttls",
            cert_bundle=str(settings.smtp_ca_file) if settings.smtp_ca_file else None,
            timeout=SMTP_TIMEOUT_SECONDS,
        )

    def _get_email_address(self, recipient: str) -> str:
        if "@" not in recipient:
            digits = recipient.removeprefix("+")
            return self.settings.phone_gateway_address.replace("{phone}", digits)
        # A mail server without SMTPUTF8 accepts an internationalized domain only as Punycode.
        address = validate_email(recipient, check_deliverability=False)
        return f"{address.local_part}@{address.ascii_domain}"

    def _create_email(self, address: str, message: OutboxMessage) -> EmailMessage:
        email = EmailMessage()
        email["From"] = self.settings.smtp_sender
        email["To"] = address
        email["Date"] = formatdate()
        email["Message-ID"] = make_msgid(domain=email["From"].addresses[0].domain)
        # A gateway adds the subject to the text, which would then exceed one SMS.
        if "@" in message.recipient:
            email["Subject"] = message.subject
        email.set_content(message.body, cte="quoted-printable")
        return email
