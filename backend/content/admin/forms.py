from django import forms
from django.template.defaultfilters import capfirst, filesizeformat

from content import limits, media
from content.drafts import DRAFT_QUERIES
from content.models import Draft, Illustration
from content.references import ACTIVITY_TARGETS

Choice = tuple[str, str]

AUDIO_HELP_TEXT = (
    f"{' or '.join(media.AUDIO_TYPES)}, up to {filesizeformat(limits.AUDIO_MAX_BYTES)}."
)


class AudioInput(forms.ClearableFileInput):
    template_name = "admin/content/audio_input.html"

    def __init__(self) -> None:
        super().__init__({"accept": ",".join(media.AUDIO_TYPES)})


def list_activity_targets() -> list[Choice | tuple[str, list[Choice]]]:
    choices: list[Choice | tuple[str, list[Choice]]] = [("", "No particular item")]
    for section in ACTIVITY_TARGETS.values():
        query = DRAFT_QUERIES[section]
        slugs = sorted(set(query.values_list(query.model.id_field_name, flat=True)))
        choices.append((capfirst(section.item_name), [(slug, slug) for slug in slugs]))
    return choices


class ActivityForm(forms.ModelForm[Draft]):
    ref_id = forms.ChoiceField(label="Opens", required=False, choices=list_activity_targets)


class IllustrationForm(forms.ModelForm[Illustration]):
    class Meta:
        model = Illustration
        fields = ["image"]
        widgets = {"image": forms.FileInput({"accept": ",".join(media.IMAGE_FORMATS)})}
        help_texts = {
            "image": (
                f"WebP, PNG or JPEG, up to {filesizeformat(limits.IMAGE_MAX_BYTES)}. "
                "1080 by 756 pixels fits the reader best."
            )
        }
