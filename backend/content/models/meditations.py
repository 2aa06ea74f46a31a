from django.db import models

from content import limits, media
from content.choices import MeditationPalette
from content.fields import Item
from content.models.base import OrderedDraft


class Meditation(OrderedDraft):
    summary = models.TextField(max_length=limits.TEXT_MAX_LENGTH)
    palette = models.CharField("colours", max_length=20, choices=MeditationPalette)
    audio = models.FileField(
        max_length=150, upload_to=media.generate_audio_name, validators=[media.validate_audio]
    )
    duration_seconds = models.PositiveIntegerField("length (s)", editable=False)
    narrated = models.BooleanField(
        default=False,
        help_text=(
            "Tick this if the audio contains the spoken words; the cues are then captions. "
            "Otherwise the phone's voice speaks the cues over the audio."
        ),
    )
    narrator = models.CharField(
        max_length=limits.TITLE_MAX_LENGTH, help_text="Tells listeners whose voice they will hear."
    )

    def build_item(self) -> Item:
        return {
            **super().build_item(),
            "summary": self.summary,
            "narrator": self.narrator,
            "narrated": self.narrated,
            "palette": self.palette,
            "durationS": self.duration_seconds,
            "audioUrl": media.get_media_path(self.audio.name),
            "cues": [{"atS": cue.start_seconds, "text": cue.text} for cue in self.cues.all()],
        }

    def save_item(self, item: Item, index: int) -> None:
        self.summary = item["summary"]
        self.narrator = item["narrator"]
        self.narrated = item["narrated"]
        self.palette = item["palette"]
        self.duration_seconds = item["durationS"]
        self.audio = media.get_storage_name(item["audioUrl"])
        super().save_item(item, index)
        self.cues.all().delete()
        MeditationCue.objects.bulk_create(
            MeditationCue(meditation=self, start_seconds=cue["atS"], text=cue["text"])
            for cue in item["cues"]
        )


class MeditationCue(models.Model):
    meditation = models.ForeignKey(Meditation, models.CASCADE, related_name="cues")
    start_seconds = models.PositiveIntegerField("start (s)")
    text = models.TextField(max_length=limits.TEXT_MAX_LENGTH)

    class Meta:
        ordering = ["start_seconds", "id"]
        verbose_name = "cue"

    def __str__(self) -> str:
        return self.text
