from typing import Any

from rest_framework import serializers

from chat.models import BODY_MAX_LENGTH
from common.fields import MAX_SAFE_INTEGER, MultilineTextField
from common.pagination import PageQuerySerializer, PageSerializer
from posts.serializers import CreatePostSerializer, PostSerializer, TopicSerializer


class RoomSerializer(TopicSerializer):
    pass


class MessageSerializer(PostSerializer):
    room_id = serializers.CharField()
    sequence = serializers.IntegerField(help_text="Of two copies, the higher one is current.")
    body = serializers.CharField(allow_null=True)


class MessagePageSerializer(PageSerializer):
    items = MessageSerializer(many=True)
    sequence = serializers.IntegerField(
        help_text="The next poll's `after`. Ignore it on pages fetched with `cursor`."
    )
    has_more_changes = serializers.BooleanField(help_text="Poll again at once.")


class MessageQuerySerializer(PageQuerySerializer):
    after = serializers.IntegerField(
        required=False,
        min_value=0,
        max_value=MAX_SAFE_INTEGER,
        help_text="Return the messages created or removed after this sequence.",
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if "after" in attrs and "cursor" in attrs:
            raise serializers.ValidationError({"cursor": "Cannot be combined with after."})
        return attrs


class CreateMessageSerializer(CreatePostSerializer):
    room_id = serializers.SlugField()
    body = MultilineTextField(max_length=BODY_MAX_LENGTH)
