from rest_framework import serializers

from common.fields import MAX_SAFE_INTEGER
from common.pagination import PageSerializer
from common.serializers import CamelCaseSerializer
from moderation.models import ReportReason, ReportStatus, TargetType

MAX_MUTE_DAYS = 365


class TargetSerializer(CamelCaseSerializer):
    target_type = serializers.ChoiceField(TargetType.choices)
    target_id = serializers.IntegerField(min_value=1, max_value=MAX_SAFE_INTEGER)


class CreateReportSerializer(TargetSerializer):
    reason = serializers.ChoiceField(ReportReason.choices)


class ReportSerializer(CreateReportSerializer):
    id = serializers.IntegerField()
    reporter_id = serializers.UUIDField()
    status = serializers.ChoiceField(ReportStatus.choices)
    created_at = serializers.DateTimeField()


class MuteAuthorSerializer(TargetSerializer):
    days = serializers.IntegerField(min_value=1, max_value=MAX_MUTE_DAYS)


class MuteSerializer(CamelCaseSerializer):
    muted_until = serializers.DateTimeField()


class PinThreadSerializer(CamelCaseSerializer):
    thread_id = serializers.IntegerField(min_value=1, max_value=MAX_SAFE_INTEGER)
    pinned = serializers.BooleanField()


class ReasonCountSerializer(CamelCaseSerializer):
    reason = serializers.ChoiceField(ReportReason.choices)
    count = serializers.IntegerField()


class QueueItemSerializer(TargetSerializer):
    thread_id = serializers.IntegerField(allow_null=True, help_text="Set for a reply.")
    room_id = serializers.CharField(allow_null=True, help_text="Set for a message.")
    title = serializers.CharField(allow_null=True, help_text="Set for a thread.")
    body = serializers.CharField()
    author_id = serializers.UUIDField(source="author.id")
    author_name = serializers.CharField(source="author.display_name")
    author_muted_until = serializers.DateTimeField(source="author.active_mute_end", allow_null=True)
    hidden = serializers.BooleanField(help_text="The thread was hidden automatically.")
    created_at = serializers.DateTimeField()
    first_reported_at = serializers.DateTimeField()
    report_count = serializers.IntegerField()
    reasons = ReasonCountSerializer(many=True)


class QueuePageSerializer(PageSerializer):
    items = QueueItemSerializer(many=True)
