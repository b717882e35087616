from unittest.mock import patch

from flask import Flask

from speakbound.accounts.mailer import SmtpMailer


def send_mail(port):
    app = Flask(__name__)
    app.config.update(
        MAIL_SERVER="smtp.example.com",
        MAIL_PORT=port,
        MAIL_USERNAME="user",
        MAIL_PASSWORD="password",
        MAIL_DEFAULT_SENDER="accounts@example.com",
    )
    with app.app_context():
        SmtpMailer(app).send_mail("mina@example.com", "Subject", "Body")


def test_submission_port_starts_tls_before_login():
    with patch("smtplib.SMTP") as smtp_class:
        send_mail(port=587)

    method_names = [call[0] for call in smtp_class.return_value.method_calls]
    assert method_names == ["starttls", "login", "sendmail", "quit"]


def test_submission_port_verifies_the_host_name():
    with patch("smtplib.SMTP") as smtp_class:
        send_mail(port=587)

    assert smtp_class.return_value.starttls.call_args.kwargs["context"].check_hostname


def test_port_465_connects_with_verified_tls():
    with patch("smtplib.SMTP_SSL") as smtp_class:
        send_mail(port=465)

    assert smtp_class.call_args.kwargs["context"].check_hostname
