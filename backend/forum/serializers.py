from rest_framework import serializers

from common.fields import MultilineTextField, SingleLineTextField
from common.pagination import PageQuerySerializer, PageSerializer
from forum.models import BODY_MAX_LENGTH, TITLE_MAX_LENGTH, TITLE_MIN_LENGTH
from forum.queries import EXCERPT_LENGTH
from posts.serializers import CreatePostSerializer, PostSerializer, TopicSerializer


class CategorySerializer(TopicSerializer):
    pass


class BaseThreadSerializer(PostSerializer):
    category_id = serializers.CharField()
    title = serializers.CharField(allow_null=True)
    pinned = serializers.BooleanField()
    reply_count = serializers.IntegerField(help_text="Includes removed and blocked replies.")
    last_reply_at = serializers.DateTimeField(help_text="Equals createdAt until the first reply.")


class ThreadSummarySerializer(BaseThreadSerializer):
    excerpt = serializers.CharField(
        allow_null=True, help_text=f"The first {EXCERPT_LENGTH} characters of the body."
    )


class ThreadSerializer(BaseThreadSerializer):
    body = serializers.CharField(allow_null=True)


class ThreadPageSerializer(PageSerializer):
    items = ThreadSummarySerializer(many=True)


class ThreadQuerySerializer(PageQuerySerializer):
    category_id = serializers.SlugField(required=False, help_text="Omit for all categories.")


class CreateThreadSerializer(CreatePostSerializer):
    category_id = serializers.SlugField()
    title = SingleLineTextField(min_length=TITLE_MIN_LENGTH, max_length=TITLE_MAX_LENGTH)
    body = MultilineTextField(max_length=BODY_MAX_LENGTH)


class ReplySerializer(PostSerializer):
    thread_id = serializers.IntegerField()
    body = serializers.CharField(allow_null=True)


class ReplyPageSerializer(PageSerializer):
    items = ReplySerializer(many=True)


class CreateReplySerializer(CreatePostSerializer):
    body = MultilineTextField(max_length=BODY_MAX_LENGTH)
