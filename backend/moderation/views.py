from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.permissions import MemberView, ModeratorView
from common.errors import ErrorCode
from common.pagination import PageQuerySerializer
from common.schema import describe_errors
from moderation import queries, serializers
from moderation.services import actions, reports

ACTION_ERRORS = (ErrorCode.FORBIDDEN, ErrorCode.NOT_FOUND)


class ReportListView(MemberView):
    @extend_schema(
        operation_id="createReport",
        request=serializers.CreateReportSerializer,
        responses={
            201: serializers.ReportSerializer,
            **describe_errors(
                ErrorCode.FORBIDDEN,
                ErrorCode.PROFILE_INCOMPLETE,
                ErrorCode.NOT_FOUND,
                ErrorCode.POST_REMOVED,
                ErrorCode.RATE_LIMITED,
            ),
        },
    )
    def post(self, request: Request) -> Response:
        """A user's second report of a post returns their first."""
        data = serializers.CreateReportSerializer.parse_input(request.data)
        report = reports.create_report(reporter=self.user, **data)
        return Response(serializers.ReportSerializer(report).data, status.HTTP_201_CREATED)


class QueueView(ModeratorView):
    @extend_schema(
        operation_id="listQueue",
        parameters=[PageQuerySerializer],
        responses={200: serializers.QueuePageSerializer, **describe_errors(ErrorCode.FORBIDDEN)},
    )
    def get(self, request: Request) -> Response:
        """Posts with open reports: those reported for harm first, then oldest report first."""
        query = PageQuerySerializer.parse_input(request.query_params)
        return Response(serializers.QueuePageSerializer(queries.list_queue(**query)).data)


class HideView(ModeratorView):
    @extend_schema(
        operation_id="hidePost",
        request=serializers.TargetSerializer,
        responses={204: None, **describe_errors(*ACTION_ERRORS)},
    )
    def post(self, request: Request) -> Response:
        """Hides a post, reported or not, and closes its reports."""
        data = serializers.TargetSerializer.parse_input(request.data)
        actions.hide_post(moderator=self.user, **data)
        return Response(status=status.HTTP_204_NO_CONTENT)


class DismissView(ModeratorView):
    @extend_schema(
        operation_id="dismissReports",
        request=serializers.TargetSerializer,
        responses={204: None, **describe_errors(*ACTION_ERRORS)},
    )
    def post(self, request: Request) -> Response:
        """Closes a post's reports, and restores a thread that was hidden automatically."""
        data = serializers.TargetSerializer.parse_input(request.data)
        actions.dismiss_reports(moderator=self.user, **data)
        return Response(status=status.HTTP_204_NO_CONTENT)


class MuteView(ModeratorView):
    @extend_schema(
        operation_id="muteAuthor",
        request=serializers.MuteAuthorSerializer,
        responses={
            200: serializers.MuteSerializer,
            **describe_errors(*ACTION_ERRORS, ErrorCode.POST_REMOVED),
        },
    )
    def post(self, request: Request) -> Response:
        """Mutes a post's author, hides the post and closes its reports."""
        data = serializers.MuteAuthorSerializer.parse_input(request.data)
        return Response({"mutedUntil": actions.mute_author(moderator=self.user, **data)})


class PinView(ModeratorView):
    @extend_schema(
        operation_id="pinThread",
        request=serializers.PinThreadSerializer,
        responses={204: None, **describe_errors(*ACTION_ERRORS, ErrorCode.POST_REMOVED)},
    )
    def post(self, request: Request) -> Response:
        """Pins or unpins a thread."""
        data = serializers.PinThreadSerializer.parse_input(request.data)
        actions.set_thread_pinned(moderator=self.user, **data)
        return Response(status=status.HTTP_204_NO_CONTENT)
