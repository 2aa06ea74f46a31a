from django.contrib import admin
from django.http import HttpRequest

from moderation.models import ActionRecord


@admin.register(ActionRecord)
class ActionRecordAdmin(admin.ModelAdmin[ActionRecord]):
    """The moderation log, read-only."""

    list_display = [
        "created_at",
        "action",
        "moderator__display_name",
        "target_type",
        "target_id",
        "author__display_name",
        "mute_days",
    ]
    list_filter = ["action"]
    list_select_related = ["moderator", "author"]

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: ActionRecord | None = None) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: ActionRecord | None = None) -> bool:
        return False
