import smtplib
import ssl
from typing import Protocol

from flask_mail import Connection, Mail

IMPLICIT_TLS_PORT = 465
TIMEOUT_SECONDS = 15


class Mailer(Protocol):
    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        """Send plain text. Raises OSError, the base class of smtplib's errors."""


class TlsConnection(Connection):
    """Flask-Mail's own connection has no timeout and accepts any certificate."""

    def configure_host(self) -> smtplib.SMTP:
        context = ssl.create_default_context()
        server, port = self.mail.server, self.mail.port
        host: smtplib.SMTP
        if port == IMPLICIT_TLS_PORT:
            host = smtplib.SMTP_SSL(server, port, timeout=TIMEOUT_SECONDS, context=context)
        else:
            host = smtplib.SMTP(server, port, timeout=TIMEOUT_SECONDS)
            host.starttls(context=context)
        if self.mail.username:
            host.login(self.mail.username, self.mail.password)
        return host


class SmtpMailer(Mail):
    def connect(self) -> Connection:
        return TlsConnection(self)

    def send_mail(self, recipient: str, subject: str, body: str) -> None:
        self.send_message(subject=subject, recipients=[recipient], body=body)
