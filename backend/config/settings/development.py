"""Settings for a developer's machine. Only PostgreSQL is required."""

from config.settings.base import *
from config.settings.services import build_channel_layers, build_databases

# Off by default: the server is reachable on the local network, and debug pages replace the
# API's error replies.
DEBUG = env.bool("DEBUG", default=False)
SECRET_KEY = "development-only-key-that-protects-nothing"

# A phone reaches the server by this machine's network address, which is not known in advance.
ALLOWED_HOSTS = ["*"]
CORS_ORIGIN_PATTERN = r"http://(localhost|127\.0\.0\.1)(:\d+)?"

DATABASES = build_databases(env.str("DATABASE_URL", default="postgres:///leeward"))

if redis_url := env.str("REDIS_URL", default=""):
    CELERY_BROKER_URL = redis_url
    CHANNEL_LAYERS = build_channel_layers(redis_url)
else:
    CELERY_TASK_ALWAYS_EAGER = True

vars().update(env.email_url("EMAIL_URL", default="consolemail://"))
DEFAULT_FROM_EMAIL = "Leeward <leeward@example.org>"

OPERATOR_NAME = "Leeward development server"
OPERATOR_EMAIL = "operator@example.org"
OPERATOR_ADDRESS = ""
