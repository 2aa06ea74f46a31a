from django.core.validators import MaxValueValidator
from django.db import models

from content import limits, media
from content.fields import Item
from content.models.base import OrderedDraft, get_position


class TalkDownScript(OrderedDraft):
    summary = models.TextField(max_length=limits.TEXT_MAX_LENGTH)

    class Meta(OrderedDraft.Meta):
        verbose_name = "talk-down"

    def build_item(self) -> Item:
        steps = [
            {
                "text": step.text,
                "audioUrl": media.get_media_path(step.audio.name),
                "pauseS": step.pause_seconds,
            }
            for step in self.steps.all()
        ]
        return {**super().build_item(), "summary": self.summary, "steps": steps}

    def save_item(self, item: Item, index: int) -> None:
        self.summary = item["summary"]
        super().save_item(item, index)
        self.steps.all().delete()
        TalkDownStep.objects.bulk_create(
            TalkDownStep(
                script=self,
                position=get_position(step_index),
                text=step["text"],
                audio=media.get_storage_name(step["audioUrl"]),
                pause_seconds=step["pauseS"],
            )
            for step_index, step in enumerate(item["steps"])
        )


class TalkDownStep(models.Model):
    script = models.ForeignKey(TalkDownScript, models.CASCADE, related_name="steps")
    position = models.PositiveSmallIntegerField()
    text = models.TextField(max_length=limits.TEXT_MAX_LENGTH)
    pause_seconds = models.PositiveSmallIntegerField(
        "pause (s)", validators=[MaxValueValidator(limits.PAUSE_MAX_SECONDS)]
    )
    audio = models.FileField(
        "recording",
        max_length=150,
        blank=True,
        upload_to=media.generate_audio_name,
        validators=[media.validate_audio],
    )

    class Meta:
        ordering = ["position", "id"]
        verbose_name = "step"

    def __str__(self) -> str:
        return self.text
