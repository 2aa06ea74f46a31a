from collections.abc import Mapping
from typing import Any, ClassVar

from rest_framework import serializers

from common.serializers import CamelCaseSerializer
from content import limits
from content.text import normalize_line, normalize_paragraphs

Item = dict[str, Any]


class LineField(serializers.CharField):
    def __init__(
        self, *, max_length: int = limits.TEXT_MAX_LENGTH, allow_blank: bool = False
    ) -> None:
        super().__init__(max_length=max_length, allow_blank=allow_blank)

    def to_internal_value(self, data: str) -> str:
        return normalize_line(super().to_internal_value(data))


class ParagraphsField(serializers.CharField):
    def to_internal_value(self, data: str) -> str:
        return normalize_paragraphs(super().to_internal_value(data))


class StrictSerializer(CamelCaseSerializer):
    # Values for the keys that a source file may leave out. A field's own `default` would also
    # make the key optional in the OpenAPI schema, although replies always have it.
    defaults: ClassVar[Mapping[str, object]] = {}

    def to_internal_value(self, data: object) -> Item:
        if isinstance(data, Mapping):
            if unknown_keys := [key for key in data if key not in self.fields]:
                raise serializers.ValidationError(dict.fromkeys(unknown_keys, "Unknown key."))
            data = {**self.defaults, **data}
        item: Item = super().to_internal_value(data)
        return item
