from collections.abc import Iterator, Mapping
from dataclasses import dataclass

from rest_framework.settings import api_settings

from content.sections import Section


@dataclass(frozen=True)
class Location:
    locale: str
    section: Section
    item_id: str | None = None
    field: str = ""


@dataclass(frozen=True)
class Problem:
    location: Location
    message: str


class InvalidContentError(Exception):
    def __init__(self, problems: list[Problem]) -> None:
        super().__init__(problems)
        self.problems = problems


def flatten_errors(errors: object, field: str = "") -> Iterator[tuple[str, str]]:
    """Turn a serializer's nested errors into pairs such as ("steps[2].text", message)."""
    if isinstance(errors, Mapping):
        for key, nested_errors in errors.items():
            yield from flatten_errors(nested_errors, join_field(field, key))
    elif isinstance(errors, list):
        for index, error in enumerate(errors):
            is_message = isinstance(error, str)
            yield from flatten_errors(error, field if is_message else join_field(field, index))
    else:
        yield field, str(errors)


def join_field(field: str, key: str | int) -> str:
    if key == api_settings.NON_FIELD_ERRORS_KEY:
        return field
    if isinstance(key, int):
        return f"{field}[{key}]"
    return f"{field}.{key}" if field else key
