"""The content bundle's one definition: for source files, for drafts and for the API schema."""

import json
import zlib

from rest_framework import serializers

from common.locales import Locale
from common.serializers import CamelCaseSerializer
from content import limits
from content.choices import (
    ActivityKind,
    ChapterGroup,
    ContentIcon,
    MeditationPalette,
)
from content.fields import Item, LineField, ParagraphsField, StrictSerializer
from content.markdown import list_image_paths, validate_markdown
from content.validators import validate_id, validate_task_kind


class ItemSerializer(StrictSerializer):
    id = serializers.CharField(max_length=limits.ID_MAX_LENGTH, validators=[validate_id])
    title = LineField(max_length=limits.TITLE_MAX_LENGTH)


class ChapterActivitySerializer(StrictSerializer):
    defaults = {"refId": ""}

    kind = serializers.ChoiceField(ActivityKind.choices)
    ref_id = LineField(max_length=limits.ID_MAX_LENGTH, allow_blank=True)
    title = LineField(max_length=limits.TITLE_MAX_LENGTH)


class ChapterSerializer(ItemSerializer):
    group = serializers.ChoiceField(ChapterGroup.choices)
    order = serializers.IntegerField(min_value=1)
    version = serializers.IntegerField(
        read_only=True, help_text="Checksum of the title and body. Compare for equality only."
    )
    summary = LineField()
    icon = serializers.ChoiceField(ContentIcon.choices)
    body_markdown = ParagraphsField(
        max_length=limits.BODY_MAX_LENGTH, validators=[validate_markdown]
    )
    image_urls = serializers.ListField(child=serializers.CharField(), read_only=True)
    activity = ChapterActivitySerializer()
    sources = serializers.ListField(child=LineField())

    def validate(self, attrs: Item) -> Item:
        # A checksum needs no history, so the bundled and the served chapter get the same version.
        checksum = zlib.crc32(json.dumps([attrs["title"], attrs["body_markdown"]]).encode())
        return {
            **attrs,
            "version": checksum,
            "image_urls": list_image_paths(attrs["body_markdown"]),
        }


class MeasureStepSerializer(StrictSerializer):
    text = LineField()
    seconds = serializers.IntegerField(min_value=1, max_value=limits.STEP_MAX_SECONDS)


class MeasureSerializer(ItemSerializer):
    defaults = {"caution": ""}

    summary = LineField()
    icon = serializers.ChoiceField(ContentIcon.choices)
    steps = MeasureStepSerializer(
        many=True, allow_empty=False, error_messages={"empty": "Add at least one step."}
    )
    practice_advice = ParagraphsField(max_length=limits.TEXT_MAX_LENGTH)
    caution = LineField(allow_blank=True)


class TalkDownStepSerializer(StrictSerializer):
    defaults = {"audioUrl": None}

    text = LineField()
    audio_url = serializers.CharField(allow_null=True)
    pause_s = serializers.IntegerField(min_value=0, max_value=limits.PAUSE_MAX_SECONDS)


class TalkDownScriptSerializer(ItemSerializer):
    summary = LineField()
    steps = TalkDownStepSerializer(
        many=True, allow_empty=False, error_messages={"empty": "Add at least one step."}
    )


class MeditationCueSerializer(StrictSerializer):
    at_s = serializers.IntegerField(min_value=0)
    text = LineField()


class MeditationSerializer(ItemSerializer):
    summary = LineField()
    narrator = LineField(max_length=limits.TITLE_MAX_LENGTH)
    narrated = serializers.BooleanField(
        help_text="False: the audio is an ambient track, and the phone speaks the cues."
    )
    palette = serializers.ChoiceField(MeditationPalette.choices)
    duration_s = serializers.IntegerField(min_value=1)
    audio_url = serializers.CharField()
    cues = MeditationCueSerializer(
        many=True, allow_empty=False, error_messages={"empty": "Add at least one cue."}
    )

    def validate(self, attrs: Item) -> Item:
        start_times = [cue["at_s"] for cue in attrs["cues"]]
        if start_times != sorted(set(start_times)):
            raise serializers.ValidationError({"cues": "Each cue must start after the one before."})
        if start_times[-1] >= attrs["duration_s"]:
            message = (
                f"A cue starts at {start_times[-1]} s; the audio lasts {attrs['duration_s']} s."
            )
            raise serializers.ValidationError({"cues": message})
        return attrs


class DailyTaskSerializer(ItemSerializer):
    defaults = {"refId": "", "programWeek": None}

    kind = serializers.ChoiceField(ActivityKind.choices, validators=[validate_task_kind])
    ref_id = LineField(max_length=limits.ID_MAX_LENGTH, allow_blank=True)
    hint = LineField()
    program_week = serializers.IntegerField(
        min_value=1, max_value=limits.PROGRAM_WEEK_COUNT, allow_null=True
    )


class InteroceptiveExerciseSerializer(ItemSerializer):
    defaults = {"caution": ""}

    icon = serializers.ChoiceField(ContentIcon.choices)
    sensations = LineField()
    instructions = serializers.ListField(child=LineField(), allow_empty=False)
    duration_s = serializers.IntegerField(min_value=1, max_value=limits.STEP_MAX_SECONDS)
    caution = LineField(allow_blank=True)


class ProgramWeekSerializer(StrictSerializer):
    number = serializers.IntegerField(min_value=1, max_value=limits.PROGRAM_WEEK_COUNT)
    title = LineField(max_length=limits.TITLE_MAX_LENGTH)
    summary = LineField()


class ContentBundleSerializer(StrictSerializer):
    locale = serializers.ChoiceField(Locale.choices)
    version = serializers.IntegerField(help_text="Publication time in Unix seconds.")
    chapters = ChapterSerializer(many=True)
    measures = MeasureSerializer(many=True)
    talk_down_scripts = TalkDownScriptSerializer(many=True, help_text="The first is the default.")
    meditations = MeditationSerializer(many=True)
    daily_tasks = DailyTaskSerializer(many=True)
    interoceptive_exercises = InteroceptiveExerciseSerializer(many=True)
    program_weeks = ProgramWeekSerializer(many=True)


class ManifestSerializer(StrictSerializer):
    defaults = {"exportedVersion": 0}

    # The maximum refuses milliseconds: no later publication could outrank such a version.
    version = serializers.IntegerField(min_value=1, max_value=9_999_999_999)
    exported_version = serializers.IntegerField(min_value=0)


class ContentQuerySerializer(CamelCaseSerializer):
    locale = serializers.ChoiceField(Locale.choices, default=Locale.EN.value)
    since = serializers.IntegerField(
        min_value=0, default=0, help_text="The version that the client already has."
    )


class ChapterFeedbackSerializer(CamelCaseSerializer):
    # Any well-formed id: an app release may bundle a chapter before the server imports it.
    chapter_id = serializers.CharField(
        source="chapter_slug", max_length=limits.ID_MAX_LENGTH, validators=[validate_id]
    )
    locale = serializers.ChoiceField(Locale.choices)
    helpful = serializers.BooleanField()
    comment = ParagraphsField(
        max_length=limits.COMMENT_MAX_LENGTH, allow_blank=True, required=False
    )
