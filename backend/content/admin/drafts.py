from django.contrib import admin
from django.db.models import Count, Q
from django.forms import ModelForm
from django.http import HttpRequest
from django.urls import reverse
from django.utils.html import format_html

from content import models
from content.admin.base import DraftAdmin, DraftInline, OrderedDraftAdmin
from content.admin.forms import ActivityForm
from content.media import read_audio_duration

COMMON_FIELDS = ["locale", "slug", "position", "title"]


@admin.register(models.Chapter)
class ChapterAdmin(OrderedDraftAdmin):
    form = ActivityForm
    fieldsets = [
        (None, {"fields": [*COMMON_FIELDS, "summary", ("group", "icon"), "body", "sources"]}),
        ("One thing to try", {"fields": ["activity_kind", "ref_id", "activity_title"]}),
    ]
    list_display = ["title", "locale", "group", "summarize_feedback", "position"]
    list_filter = ["locale", "group"]
    search_fields = ["title", "slug", "body"]

    @admin.display(description="Found it helpful")
    def summarize_feedback(self, chapter: models.Chapter) -> str | None:
        lookups = {"chapter_slug": chapter.slug, "locale__exact": chapter.locale}
        counts = models.ChapterFeedback.objects.filter(**lookups).aggregate(
            answer_count=Count("helpful"), helpful_count=Count("helpful", filter=Q(helpful=True))
        )
        if not counts["answer_count"]:
            return None
        url = reverse("admin:content_chapterfeedback_changelist", query=lookups)
        return format_html(
            '<a href="{url}">{helpful_count} of {answer_count}</a>', url=url, **counts
        )


class MeasureStepInline(DraftInline):
    model = models.MeasureStep


@admin.register(models.Measure)
class MeasureAdmin(OrderedDraftAdmin):
    fields = [*COMMON_FIELDS, "summary", "icon", "practice_advice", "caution"]
    inlines = [MeasureStepInline]


class TalkDownStepInline(DraftInline):
    model = models.TalkDownStep


@admin.register(models.TalkDownScript)
class TalkDownScriptAdmin(OrderedDraftAdmin):
    fieldsets = [
        (
            None,
            {
                "description": (
                    "Help now starts the talk-down with the lowest position. "
                    "The phone's voice speaks each step that has no recording."
                ),
                "fields": [*COMMON_FIELDS, "summary"],
            },
        )
    ]
    inlines = [TalkDownStepInline]


class MeditationCueInline(DraftInline):
    model = models.MeditationCue


@admin.register(models.Meditation)
class MeditationAdmin(OrderedDraftAdmin):
    fields = [
        *COMMON_FIELDS,
        "summary",
        "palette",
        "audio",
        "duration_seconds",
        "narrated",
        "narrator",
    ]
    inlines = [MeditationCueInline]
    list_display = ["title", "locale", "narrator", "duration_seconds", "position"]
    readonly_fields = ["duration_seconds"]

    def save_model(
        self, request: HttpRequest, obj: models.Draft, form: ModelForm[models.Draft], change: bool
    ) -> None:
        if isinstance(obj, models.Meditation) and "audio" in form.changed_data:
            obj.duration_seconds = round(read_audio_duration(obj.audio))
        super().save_model(request, obj, form, change)


@admin.register(models.DailyTask)
class DailyTaskAdmin(OrderedDraftAdmin):
    form = ActivityForm
    fields = [*COMMON_FIELDS, "hint", "kind", "ref_id", "program_week"]
    list_display = ["title", "locale", "kind", "program_week", "position"]
    list_filter = ["locale", "program_week", "kind"]


@admin.register(models.InteroceptiveExercise)
class InteroceptiveExerciseAdmin(OrderedDraftAdmin):
    fields = [*COMMON_FIELDS, "icon", "sensations", "instructions", "duration_seconds", "caution"]


@admin.register(models.ProgramWeek)
class ProgramWeekAdmin(DraftAdmin):
    fields = ["locale", "number", "title", "summary"]
    list_display = ["title", "locale", "number"]
