import ssl
from smtplib import SMTPRecipientsRefused
from unittest.mock import patch

import pytest

from accounts.tests.helpers import EMAIL, obtain_code, request_code, verify_code
from tests.api import get_error, get_field_errors
from tests.smtp import run_smtp_server

pytestmark = pytest.mark.django_db


def use_smtp_port(settings, port):
    settings.EMAIL_BACKEND = "django.core.mail.backends.smtp.EmailBackend"
    settings.EMAIL_HOST = "127.0.0.1"
    settings.EMAIL_PORT = port


def fail_sending_with(error):
    return patch("accounts.mail.send_mail", side_effect=error)


def refuse_recipient(reply_code):
    return fail_sending_with(SMTPRecipientsRefused({EMAIL: (reply_code, b"Refused")}))


def test_code_is_delivered_by_smtp(settings):
    with run_smtp_server() as mailbox:
        use_smtp_port(settings, mailbox.port)
        request_code()

    assert verify_code(mailbox.code_by_address[EMAIL]).status_code == 200


def test_unresponsive_mail_server_gives_a_clear_error(settings, unresponsive_port):
    use_smtp_port(settings, unresponsive_port)

    assert get_error(request_code()) == (503, "mail_unavailable")


def test_mail_failures_do_not_count_against_the_limit(settings, unresponsive_port):
    use_smtp_port(settings, unresponsive_port)
    settings.EMAIL_TIMEOUT = 0.01

    assert {request_code().status_code for _ in range(6)} == {503}


def test_mail_failure_keeps_the_earlier_code_valid(settings, unresponsive_port):
    code = obtain_code()
    use_smtp_port(settings, unresponsive_port)
    settings.EMAIL_TIMEOUT = 0.01
    request_code()

    assert verify_code(code).status_code == 200


def test_permanently_refused_recipient_names_the_field():
    with refuse_recipient(550):
        assert get_field_errors(request_code()) == {"email": "invalid"}


def test_temporarily_refused_recipient_is_a_mail_failure():
    with refuse_recipient(451):
        assert get_error(request_code()) == (503, "mail_unavailable")


def test_invalid_certificate_is_a_mail_failure():
    with fail_sending_with(ssl.SSLCertVerificationError("certificate has expired")):
        assert get_error(request_code()) == (503, "mail_unavailable")


def test_mail_failure_is_logged_without_the_address(caplog):
    with refuse_recipient(451):
        request_code()

    assert "EMAIL_URL" in caplog.text
    assert EMAIL not in caplog.text
