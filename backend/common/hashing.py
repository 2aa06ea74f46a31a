from django.utils.crypto import salted_hmac


def compute_keyed_hash(purpose: str, value: str) -> str:
    """Hash with SECRET_KEY, so that a database dump alone cannot be searched for `value`."""
    return salted_hmac(purpose, value, algorithm="sha256").hexdigest()
