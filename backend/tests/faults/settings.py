"""Production settings, with its timeouts, but without TLS and with a shorter task interval."""

from config.settings import test
from config.settings.production import *

# The tests create tokens in their own process.
SECRET_KEY = test.SECRET_KEY
SECURE_SSL_REDIRECT = False
CELERY_BEAT_SCHEDULE["moderation.tasks.hide_missed_threads"]["schedule"] = 2
