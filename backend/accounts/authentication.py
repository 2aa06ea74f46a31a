from drf_spectacular.extensions import OpenApiAuthenticationExtension
from rest_framework.authentication import BaseAuthentication
from rest_framework.exceptions import AuthenticationFailed
from rest_framework.request import Request
from rest_framework_simplejwt.authentication import JWTAuthentication

from accounts.models import User


def authenticate_token(token: str) -> tuple[User, str]:
    """Return the token's user and session id. A token is valid only while its session exists."""
    session_id = JWTAuthentication().get_validated_token(token.encode())["jti"]
    try:
        return User.objects.get(sessions=session_id, is_active=True), session_id
    except User.DoesNotExist as error:
        raise AuthenticationFailed from error


class SessionTokenAuthentication(BaseAuthentication):
    def authenticate(self, request: Request) -> tuple[User, str] | None:
        scheme, _, token = request.META.get("HTTP_AUTHORIZATION", "").partition(" ")
        return authenticate_token(token.strip()) if scheme.lower() == "bearer" else None


class SessionTokenScheme(OpenApiAuthenticationExtension):
    target_class = SessionTokenAuthentication
    name = "bearerToken"

    def get_security_definition(self, auto_schema: object) -> dict[str, str]:
        return {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}
