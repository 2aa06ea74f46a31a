from drf_spectacular.utils import extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.permissions import MemberView
from chat import queries, serializers, services
from chat.models import Message, Room
from common.schema import describe_errors
from common.serializers import LocaleSerializer
from common.views import PublicView
from posts.queries import present_topics
from posts.schema import DELETION_RESPONSES, POSTING_ERRORS
from posts.services import delete_own_post


class RoomListView(PublicView):
    @extend_schema(
        operation_id="listRooms",
        parameters=[LocaleSerializer],
        responses=serializers.RoomSerializer(many=True),
    )
    def get(self, request: Request) -> Response:
        query = LocaleSerializer.parse_input(request.query_params)
        return Response(present_topics(Room.objects.all(), **query))


class RoomMessageListView(MemberView):
    @extend_schema(
        operation_id="listMessages",
        parameters=[serializers.MessageQuerySerializer],
        responses=serializers.MessagePageSerializer,
    )
    def get(self, request: Request, pk: str) -> Response:
        """The latest messages, oldest first; older ones with `cursor`; changes with `after`."""
        query = serializers.MessageQuerySerializer.parse_input(request.query_params)
        return Response(queries.list_messages(viewer=self.user, room_id=pk, **query))


class MessageListView(MemberView):
    @extend_schema(
        operation_id="createMessage",
        request=serializers.CreateMessageSerializer,
        responses={201: serializers.MessageSerializer, **describe_errors(*POSTING_ERRORS)},
    )
    def post(self, request: Request) -> Response:
        data = serializers.CreateMessageSerializer.parse_input(request.data)
        message = services.create_message(author=self.user, **data)
        return Response(queries.get_message(message_id=message.id), status.HTTP_201_CREATED)


class MessageView(MemberView):
    @extend_schema(operation_id="deleteMessage", responses=DELETION_RESPONSES)
    def delete(self, request: Request, pk: int) -> Response:
        delete_own_post(model=Message, post_id=pk, user=self.user)
        return Response(status=status.HTTP_204_NO_CONTENT)
