from django.core.exceptions import ValidationError
from django.core.validators import RegexValidator

from content.choices import ActivityKind

validate_id = RegexValidator(
    r"\A[a-z0-9]+(-[a-z0-9]+)*\Z",
    "Use lower-case letters and digits joined by hyphens, as in five-senses.",
)


def validate_task_kind(kind: str) -> None:
    if kind == ActivityKind.REVIEW:
        raise ValidationError("A review cannot be a daily task, because it needs an episode.")
