from datetime import timedelta

from common.rate_limits import RateLimit

CODE_LENGTH = 6
CODE_LIFETIME = timedelta(minutes=10)
CODE_MAX_ATTEMPTS = 5

HOURLY_CODES_PER_ADDRESS = RateLimit("codes per address", 5)
DAILY_CODES_PER_ADDRESS = RateLimit("codes per address", 20, timedelta(days=1))
CODES_PER_CLIENT = RateLimit("codes per client", 60)

SIGN_IN_ATTEMPTS_PER_CLIENT = RateLimit("sign-in attempts per client", 100, timedelta(minutes=15))
WRONG_PASSWORDS_PER_ADDRESS = RateLimit("wrong passwords per address", 10, timedelta(minutes=15))
PASSWORD_CHANGES_PER_USER = RateLimit("password changes", 10)
BLOCKS_PER_USER = RateLimit("blocks", 60)
