from django.contrib import admin
from django.http import HttpRequest

from content.models import ChapterFeedback


@admin.register(ChapterFeedback)
class ChapterFeedbackAdmin(admin.ModelAdmin[ChapterFeedback]):
    list_display = ["chapter_slug", "locale", "helpful", "comment", "received_on"]
    list_filter = ["locale", "helpful", ("comment", admin.EmptyFieldListFilter), "chapter_slug"]
    search_fields = ["comment"]

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_change_permission(self, request: HttpRequest, obj: object = None) -> bool:
        return False
