from uuid import UUID

from django.db.models.functions import Lower
from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from accounts import serializers
from accounts.models import User
from accounts.permissions import MemberView
from accounts.services import blocks, codes, passwords, profiles, sessions
from common.errors import ErrorCode
from common.rate_limits import get_client_address
from common.schema import describe_errors
from common.views import PublicView


def respond_with_session(user: User, token: str) -> Response:
    return Response(serializers.SessionSerializer({"token": token, "profile": user}).data)


class SendCodeView(PublicView):
    @extend_schema(
        operation_id="sendCode",
        request=serializers.SendCodeSerializer,
        responses={
            204: None,
            **describe_errors(ErrorCode.RATE_LIMITED, ErrorCode.MAIL_UNAVAILABLE),
        },
    )
    def post(self, request: Request) -> Response:
        """Mails a six-digit code, whether or not the address has an account."""
        data = serializers.SendCodeSerializer.parse_input(request.data)
        codes.send_sign_in_code(**data, client_address=get_client_address(request))
        return Response(status=status.HTTP_204_NO_CONTENT)


class VerifyCodeView(PublicView):
    @extend_schema(
        operation_id="verifyCode",
        request=serializers.VerifyCodeSerializer,
        responses={
            200: serializers.SessionSerializer,
            **describe_errors(ErrorCode.INVALID_CODE, ErrorCode.FORBIDDEN, ErrorCode.RATE_LIMITED),
        },
    )
    def post(self, request: Request) -> Response:
        """Signs in with a code, and creates the account if the address has none."""
        data = serializers.VerifyCodeSerializer.parse_input(request.data)
        user = codes.authenticate_with_code(**data, client_address=get_client_address(request))
        return respond_with_session(user, sessions.create_session_token(user=user))


class PasswordSignInView(PublicView):
    @extend_schema(
        operation_id="signInWithPassword",
        request=serializers.PasswordSignInSerializer,
        responses={
            200: serializers.SessionSerializer,
            **describe_errors(ErrorCode.INVALID_CREDENTIALS, ErrorCode.RATE_LIMITED),
        },
    )
    def post(self, request: Request) -> Response:
        data = serializers.PasswordSignInSerializer.parse_input(request.data)
        user = passwords.authenticate_with_password(
            **data, client_address=get_client_address(request)
        )
        return respond_with_session(user, passwords.create_password_session_token(user=user))


class SignOutView(MemberView):
    @extend_schema(operation_id="signOut", request=None, responses={204: None})
    def post(self, request: Request) -> Response:
        """Revokes the request's token and closes its sockets."""
        sessions.revoke_session(user=self.user, session_id=self.session_id)
        return Response(status=status.HTTP_204_NO_CONTENT)


class ProfileView(MemberView):
    @extend_schema(operation_id="getProfile", responses=serializers.ProfileSerializer)
    def get(self, request: Request) -> Response:
        return Response(serializers.ProfileSerializer(self.user).data)

    @extend_schema(
        operation_id="updateProfile",
        request=serializers.UpdateProfileSerializer,
        responses={
            200: serializers.ProfileSerializer,
            **describe_errors(ErrorCode.DISPLAY_NAME_TAKEN),
        },
    )
    def put(self, request: Request) -> Response:
        data = serializers.UpdateProfileSerializer.parse_input(request.data)
        user = profiles.update_profile(user=self.user, **data)
        return Response(serializers.ProfileSerializer(user).data)

    @extend_schema(operation_id="deleteAccount", responses={204: None})
    def delete(self, request: Request) -> Response:
        """Erases the account and the text of its posts. Other users' replies remain."""
        profiles.delete_account(user=self.user)
        return Response(status=status.HTTP_204_NO_CONTENT)


class PasswordView(MemberView):
    @extend_schema(
        operation_id="setPassword",
        request=serializers.SetPasswordSerializer,
        responses={204: None, **describe_errors(ErrorCode.RATE_LIMITED)},
    )
    def put(self, request: Request) -> Response:
        """Sets or changes the password, and revokes the user's other tokens."""
        data = serializers.SetPasswordSerializer.parse_input(request.data)
        passwords.change_password(user=self.user, session_id=self.session_id, **data)
        return Response(status=status.HTTP_204_NO_CONTENT)


class BlockListView(MemberView):
    @extend_schema(
        operation_id="listBlockedUsers", responses=serializers.BlockedUserSerializer(many=True)
    )
    def get(self, request: Request) -> Response:
        users = User.objects.filter(received_blocks__blocker=self.user)
        sorted_users = users.order_by(Lower("display_name"))
        return Response(serializers.BlockedUserSerializer(sorted_users, many=True).data)


class BlockView(MemberView):
    @extend_schema(
        operation_id="blockUser",
        request=None,
        responses={204: None, **describe_errors(ErrorCode.FORBIDDEN, ErrorCode.RATE_LIMITED)},
    )
    def put(self, request: Request, pk: UUID) -> Response:
        blocks.block_user(blocker=self.user, blocked_id=pk)
        return Response(status=status.HTTP_204_NO_CONTENT)

    @extend_schema(operation_id="unblockUser", responses={204: None})
    def delete(self, request: Request, pk: UUID) -> Response:
        blocks.unblock_user(blocker=self.user, blocked_id=pk)
        return Response(status=status.HTTP_204_NO_CONTENT)
