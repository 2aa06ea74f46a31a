"""Settings for a deployment behind a TLS-terminating proxy. A missing variable stops start-up."""

from django.core.exceptions import ImproperlyConfigured

from config.settings.base import *
from config.settings.services import build_channel_layers, build_databases


def require_variable(name: str, *, min_length: int = 1) -> str:
    value: str = env.str(name, default="").strip()
    if not value:
        raise ImproperlyConfigured(f"Set the {name} environment variable.")
    if len(value) < min_length:
        raise ImproperlyConfigured(f"{name} must have at least {min_length} characters.")
    return value


SECRET_KEY = require_variable("SECRET_KEY", min_length=50)
ALLOWED_HOSTS = [host.strip() for host in require_variable("ALLOWED_HOSTS").split(",")]

DATABASES = build_databases(require_variable("DATABASE_URL"))

CELERY_BROKER_URL = require_variable("REDIS_URL")
CHANNEL_LAYERS = build_channel_layers(CELERY_BROKER_URL)

vars().update(env.email_url_config(require_variable("EMAIL_URL")))
DEFAULT_FROM_EMAIL = require_variable("DEFAULT_FROM_EMAIL")

OPERATOR_NAME = require_variable("OPERATOR_NAME")
OPERATOR_EMAIL = require_variable("OPERATOR_EMAIL")
OPERATOR_ADDRESS = env.str("OPERATOR_ADDRESS", default="")

# uvicorn takes the scheme and client address from the proxies listed in FORWARDED_ALLOW_IPS.
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = [r"^health$"]
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SESSION_COOKIE_SECURE = True
CSRF_COOKIE_SECURE = True
