"""Serializer fields for input."""

import unicodedata

from django.utils.text import normalize_newlines
from rest_framework import serializers

MAX_SAFE_INTEGER = 2**53 - 1
INVISIBLE_CATEGORIES = {"Cc", "Cf", "Zl", "Zp", "Zs"}


class MultilineTextField(serializers.CharField):
    """Normalises line ends and Unicode composition before the length is checked."""

    def to_internal_value(self, data: object) -> str:
        if not isinstance(data, str):
            self.fail("invalid")
        text = unicodedata.normalize("NFC", normalize_newlines(data)).strip()
        if all(unicodedata.category(character) in INVISIBLE_CATEGORIES for character in text):
            self.fail("blank")
        return text


class SingleLineTextField(MultilineTextField):
    def to_internal_value(self, data: object) -> str:
        return " ".join(super().to_internal_value(data).split())
