from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.permissions import MemberView
from common.errors import ErrorCode
from common.pagination import PageQuerySerializer
from common.schema import describe_errors
from common.serializers import LocaleSerializer
from common.views import PublicView
from forum import queries, serializers, services
from forum.models import Category, Reply, Thread
from posts.queries import present_topics
from posts.schema import DELETION_RESPONSES, POSTING_ERRORS
from posts.services import delete_own_post


class CategoryListView(PublicView):
    @extend_schema(
        operation_id="listCategories",
        parameters=[LocaleSerializer],
        responses=serializers.CategorySerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        query = LocaleSerializer.parse_input(request.query_params)
        return Response(present_topics(Category.objects.all(), **query))


class ThreadListView(MemberView):
    @extend_schema(
        operation_id="listThreads",
        parameters=[serializers.ThreadQuerySerializer],
        responses=serializers.ThreadPageSerializer,
    )
    def get(self, request: Request) -> Response:
        """Pinned threads first, then latest activity first."""
        query = serializers.ThreadQuerySerializer.parse_input(request.query_params)
        return Response(queries.list_threads(viewer=self.user, **query))

    @extend_schema(
        operation_id="createThread",
        request=serializers.CreateThreadSerializer,
        responses={201: serializers.ThreadSerializer, **describe_errors(*POSTING_ERRORS)},
    )
    def post(self, request: Request) -> Response:
        data = serializers.CreateThreadSerializer.parse_input(request.data)
        thread = services.create_thread(author=self.user, **data)
        return Response(
            queries.get_thread(viewer=self.user, thread_id=thread.id), status.HTTP_201_CREATED
        )


class ThreadView(MemberView):
    @extend_schema(operation_id="getThread", responses=serializers.ThreadSerializer)
    def get(self, request: Request, pk: int) -> Response:
        return Response(queries.get_thread(viewer=self.user, thread_id=pk))

    @extend_schema(operation_id="deleteThread", responses=DELETION_RESPONSES)
    def delete(self, request: Request, pk: int) -> Response:
        delete_own_post(model=Thread, post_id=pk, user=self.user)
        return Response(status=status.HTTP_204_NO_CONTENT)


class ReplyListView(MemberView):
    @extend_schema(
        operation_id="listReplies",
        parameters=[PageQuerySerializer],
        responses=serializers.ReplyPageSerializer,
    )
    def get(self, request: Request, pk: int) -> Response:
        """Oldest first. The replies of a removed thread remain readable."""
        query = PageQuerySerializer.parse_input(request.query_params)
        return Response(queries.list_replies(viewer=self.user, thread_id=pk, **query))

    @extend_schema(
        operation_id="createReply",
        request=serializers.CreateReplySerializer,
        responses={
            201: serializers.ReplySerializer,
            **describe_errors(*POSTING_ERRORS, ErrorCode.POST_REMOVED),
        },
    )
    def post(self, request: Request, pk: int) -> Response:
        data = serializers.CreateReplySerializer.parse_input(request.data)
        reply = services.create_reply(author=self.user, thread_id=pk, **data)
        return Response(queries.get_reply(reply_id=reply.id), status.HTTP_201_CREATED)


class ReplyView(MemberView):
    @extend_schema(operation_id="deleteReply", responses=DELETION_RESPONSES)
    def delete(self, request: Request, pk: int) -> Response:
        delete_own_post(model=Reply, post_id=pk, user=self.user)
        return Response(status=status.HTTP_204_NO_CONTENT)
