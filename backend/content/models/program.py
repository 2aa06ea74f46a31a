from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models

from content import limits
from content.choices import ActivityKind, ContentIcon
from content.fields import Item
from content.models.base import Draft, OrderedDraft
from content.text import split_lines
from content.validators import validate_task_kind

WEEK_CHOICES = [(number, f"Week {number}") for number in range(1, limits.PROGRAM_WEEK_COUNT + 1)]


class DailyTask(OrderedDraft):
    hint = models.TextField(max_length=limits.TEXT_MAX_LENGTH)
    kind = models.CharField(
        "activity", max_length=20, choices=ActivityKind, validators=[validate_task_kind]
    )
    ref_id = models.CharField("opens", max_length=limits.ID_MAX_LENGTH, blank=True)
    program_week = models.PositiveSmallIntegerField(
        "programme week",
        choices=WEEK_CHOICES,
        null=True,
        blank=True,
        help_text="Leave empty for a task outside the programme.",
    )

    def build_item(self) -> Item:
        return {
            **super().build_item(),
            "kind": self.kind,
            "refId": self.ref_id,
            "hint": self.hint,
            "programWeek": self.program_week,
        }

    def save_item(self, item: Item, index: int) -> None:
        self.kind = item["kind"]
        self.ref_id = item["refId"]
        self.hint = item["hint"]
        self.program_week = item["programWeek"]
        super().save_item(item, index)


class InteroceptiveExercise(OrderedDraft):
    icon = models.CharField(max_length=30, choices=ContentIcon)
    sensations = models.TextField(
        max_length=limits.TEXT_MAX_LENGTH, help_text="What the exercise brings on."
    )
    instructions = models.TextField(help_text="One instruction per line.")
    duration_seconds = models.PositiveSmallIntegerField(
        "length (s)", validators=[MinValueValidator(1), MaxValueValidator(limits.STEP_MAX_SECONDS)]
    )
    caution = models.TextField(max_length=limits.TEXT_MAX_LENGTH, blank=True)

    class Meta(OrderedDraft.Meta):
        verbose_name = "sensation exercise"

    def build_item(self) -> Item:
        return {
            **super().build_item(),
            "icon": self.icon,
            "sensations": self.sensations,
            "instructions": split_lines(self.instructions),
            "durationS": self.duration_seconds,
            "caution": self.caution,
        }

    def save_item(self, item: Item, index: int) -> None:
        self.icon = item["icon"]
        self.sensations = item["sensations"]
        self.instructions = "\n".join(item["instructions"])
        self.duration_seconds = item["durationS"]
        self.caution = item["caution"]
        super().save_item(item, index)


class ProgramWeek(Draft):
    id_field_name = "number"

    number = models.PositiveSmallIntegerField("week", choices=WEEK_CHOICES)
    summary = models.TextField(max_length=limits.TEXT_MAX_LENGTH)

    class Meta:
        ordering = ["number", "-locale"]
        verbose_name = "programme week"
        constraints = [
            models.UniqueConstraint(
                fields=["locale", "number"], name="content_programweek_unique_number"
            )
        ]

    def build_item(self) -> Item:
        return {"number": self.number, "title": self.title, "summary": self.summary}

    def save_item(self, item: Item, index: int) -> None:
        self.number = item["number"]
        self.title = item["title"]
        self.summary = item["summary"]
        self.save()
