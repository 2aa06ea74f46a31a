from drf_spectacular.contrib.rest_framework_simplejwt import SimpleJWTScheme
from rest_framework.exceptions import AuthenticationFailed
from rest_framework_simplejwt.authentication import JWTAuthentication
from rest_framework_simplejwt.tokens import Token

from accounts.models import User


class SessionTokenAuthentication(JWTAuthentication):
    """Accepts a bearer token only while its session exists."""

    def get_user(self, validated_token: Token) -> User:
        try:
            return User.objects.get(sessions=validated_token["jti"], is_active=True)
        except User.DoesNotExist as error:
            raise AuthenticationFailed from error

    def authenticate_token(self, token: str) -> User:
        return self.get_user(self.get_validated_token(token.encode()))


class SessionTokenScheme(SimpleJWTScheme):
    target_class = "accounts.authentication.SessionTokenAuthentication"
    name = "bearerToken"
