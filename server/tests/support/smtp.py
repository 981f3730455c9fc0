import asyncio
import email.policy
import ssl

import trustme
from aiosmtpd.smtp import SMTP, AuthResult

from kipdee.settings import WorkerSettings

HOST = "127.0.0.1"
USERNAME = "kipdee"
PASSWORD = "smtp-password-1"
RECEIVE_TIMEOUT_SECONDS = 60


class SmtpServer:
    """An aiosmtpd server on a free port. `tls_mode` is "starttls", "implicit" or None."""

    def __init__(self, directory, tls_mode="starttls"):
        authority = trustme.CA()
        self.ca_file = directory / "smtp-ca.pem"
        authority.cert_pem.write_to_path(self.ca_file)
        self.tls_context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
        authority.issue_cert(HOST).configure_cert(self.tls_context)
        self.tls_mode = tls_mode
        self.port = 0
        self.envelopes = asyncio.Queue()

    async def __aenter__(self):
        await self.start_listening()
        return self

    async def __aexit__(self, *exception):
        self.stop_listening()

    async def start_listening(self):
        self.server = await asyncio.get_running_loop().create_server(
            self._create_protocol,
            HOST,
            self.port,
            ssl=self.tls_context if self.tls_mode == "implicit" else None,
        )
        self.port = self.server.sockets[0].getsockname()[1]

    def stop_listening(self):
        self.server.close()

    def create_worker_settings(self, **overrides):
        """Return settings that reach this server. `overrides` are not validated."""
        values = {
            "smtp_host": HOST,
            "smtp_port": self.port,
            "smtp_ca_file": self.ca_file,
            "smtp_sender": "Kipdee <no-reply@example.com>",
            "phone_gateway_address": "{phone}@sms.example",
        }
        return WorkerSettings.model_construct(**values | overrides)

    async def receive_email(self):
        """Return the next message, with the envelope's recipients in `Delivered-To`."""
        envelope = await asyncio.wait_for(self.envelopes.get(), RECEIVE_TIMEOUT_SECONDS)
        message = email.message_from_bytes(envelope.content, policy=email.policy.default)
        message["Delivered-To"] = ", ".join(envelope.rcpt_tos)
        return message

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 - aiosmtpd's hook name
        self.envelopes.put_nowait(envelope)
        return "250 OK"

    def _create_protocol(self):
        return SMTP(
            self,
            hostname=HOST,
            tls_context=self.tls_context if self.tls_mode == "starttls" else None,
            authenticator=check_credentials,
        )


def check_credentials(server, session, envelope, mechanism, credentials):
    return AuthResult(success=credentials == (USERNAME.encode(), PASSWORD.encode()), handled=False)
