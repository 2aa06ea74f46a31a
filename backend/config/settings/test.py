"""Settings for pytest. Django names the test database `test_` plus the name in DATABASE_URL."""

from config.settings.base import *
from config.settings.services import build_databases

SECRET_KEY = "test-only-key-that-protects-nothing"
ALLOWED_HOSTS = ["testserver", "127.0.0.1"]

DATABASES = build_databases(env.str("DATABASE_URL", default="postgres:///leeward"))
# A busy machine must not make the tests of parallel requests fail.
DATABASES["default"]["OPTIONS"]["pool"]["timeout"] = 60
API_TIMEOUT_S = 60

PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
CELERY_TASK_ALWAYS_EAGER = True

OPERATOR_NAME = "Test operator"
OPERATOR_EMAIL = "operator@example.org"
OPERATOR_ADDRESS = ""
