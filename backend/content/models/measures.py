from django.core.validators import MaxValueValidator, MinValueValidator
from django.db import models

from content import limits
from content.choices import ContentIcon
from content.fields import Item
from content.models.base import OrderedDraft, get_position


class Measure(OrderedDraft):
    summary = models.TextField(max_length=limits.TEXT_MAX_LENGTH)
    icon = models.CharField(max_length=30, choices=ContentIcon)
    practice_advice = models.TextField("how to practise", max_length=limits.TEXT_MAX_LENGTH)
    caution = models.TextField(max_length=limits.TEXT_MAX_LENGTH, blank=True)

    def build_item(self) -> Item:
        return {
            **super().build_item(),
            "summary": self.summary,
            "icon": self.icon,
            "steps": [{"text": step.text, "seconds": step.seconds} for step in self.steps.all()],
            "practiceAdvice": self.practice_advice,
            "caution": self.caution,
        }

    def save_item(self, item: Item, index: int) -> None:
        self.summary = item["summary"]
        self.icon = item["icon"]
        self.practice_advice = item["practiceAdvice"]
        self.caution = item["caution"]
        super().save_item(item, index)
        self.steps.all().delete()
        MeasureStep.objects.bulk_create(
            MeasureStep(measure=self, position=get_position(step_index), **step)
            for step_index, step in enumerate(item["steps"])
        )


class MeasureStep(models.Model):
    measure = models.ForeignKey(Measure, models.CASCADE, related_name="steps")
    position = models.PositiveSmallIntegerField()
    text = models.TextField(max_length=limits.TEXT_MAX_LENGTH)
    seconds = models.PositiveSmallIntegerField(
        validators=[MinValueValidator(1), MaxValueValidator(limits.STEP_MAX_SECONDS)]
    )

    class Meta:
        ordering = ["position", "id"]
        verbose_name = "step"

    def __str__(self) -> str:
        return self.text
