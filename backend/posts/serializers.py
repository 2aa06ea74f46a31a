from rest_framework import serializers

from common.serializers import CamelCaseSerializer


class TopicSerializer(CamelCaseSerializer):
    id = serializers.CharField()
    name = serializers.CharField()
    description = serializers.CharField()
    order = serializers.IntegerField()


class PostSerializer(CamelCaseSerializer):
    id = serializers.IntegerField()
    hidden = serializers.BooleanField(
        help_text="The post is hidden or deleted. Its author and text fields are then null."
    )
    author_id = serializers.UUIDField(allow_null=True)
    author_name = serializers.CharField(allow_null=True)
    author_is_moderator = serializers.BooleanField(allow_null=True)
    created_at = serializers.DateTimeField()


class CreatePostSerializer(CamelCaseSerializer):
    idempotency_key = serializers.UUIDField(
        required=False, help_text="A retry with the same key and content returns the first post."
    )
