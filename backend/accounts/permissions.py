"""Base views for the access levels above `common.views.PublicView`."""

from typing import cast

from rest_framework.permissions import BasePermission
from rest_framework.request import Request
from rest_framework.views import APIView

from accounts.models import User


class IsModerator(BasePermission):
    message = "Only a moderator can do this."

    def has_permission(self, request: Request, view: APIView) -> bool:
        return isinstance(request.user, User) and request.user.is_moderator


class MemberView(APIView):
    @property
    def user(self) -> User:
        return cast(User, self.request.user)

    @property
    def session_id(self) -> str:
        return str(self.request.auth)


class ModeratorView(MemberView):
    permission_classes = (IsModerator,)
