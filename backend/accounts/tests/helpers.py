import re

from django.core import mail

from tests.api import ContractClient

EMAIL = "robin@example.org"


def request_code(email=EMAIL, **fields):
    return ContractClient().post("/auth/code", {"email": email, **fields})


def obtain_code(email=EMAIL):
    assert request_code(email).status_code == 204
    return re.search(r"\b\d{6}\b", mail.outbox[-1].body)[0]


def verify_code(code, email=EMAIL):
    return ContractClient().post("/auth/verify", {"email": email, "code": code})
