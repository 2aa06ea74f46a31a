import logging
import smtplib
from datetime import timedelta

from django.core.mail import send_mail
from rest_framework.exceptions import ValidationError

from accounts.limits import CODE_LIFETIME
from common.errors import ApiError, ErrorCode

logger = logging.getLogger(__name__)

SUBJECT_BY_LOCALE = {"en": "Your Leeward sign-in code", "de": "Dein Anmeldecode für Leeward"}
BODY_BY_LOCALE = {
    "en": (
        "Your code is {code}\n\n"
        "Enter it in Leeward to sign in. It works once, for {minutes} minutes.\n\n"
        "If you didn't ask for a code, you can ignore this e-mail.\n"
    ),
    "de": (
        "Dein Code lautet {code}\n\n"
        "Gib ihn in Leeward ein, um dich anzumelden. Er gilt einmalig für {minutes} Minuten.\n\n"
        "Du hast keinen Code angefordert? Dann kannst du diese E-Mail ignorieren.\n"
    ),
}


def send_code_mail(*, email: str, code: str, locale: str) -> None:
    body = BODY_BY_LOCALE[locale].format(code=code, minutes=CODE_LIFETIME // timedelta(minutes=1))
    try:
        send_mail(SUBJECT_BY_LOCALE[locale], body, from_email=None, recipient_list=[email])
    except (OSError, ValueError) as error:
        if is_address_error(error):
            raise ValidationError({"email": "Mail cannot be sent to this address."}) from error
        # The text of an SMTP reply can contain the recipient's address.
        cause = repr(error).replace(email, "<recipient>")
        logger.error("The mail server at EMAIL_URL is unavailable: %s", cause)
        raise ApiError(ErrorCode.MAIL_UNAVAILABLE, "The code could not be sent.") from error


def is_address_error(error: Exception) -> bool:
    if isinstance(error, smtplib.SMTPRecipientsRefused):
        # A 4xx reply is a temporary failure of the mail server.
        return all(reply_code >= 500 for reply_code, _ in error.recipients.values())
    # Django raises ValueError for an address that it cannot encode in a header. A certificate
    # error is both a ValueError and an OSError.
    return not isinstance(error, OSError)
