from typing import Any

from rest_framework import serializers
from rest_framework.exceptions import ParseError

from common.errors import ErrorCode
from common.locales import Locale


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.capitalize() for word in other_words)


class CamelCaseSerializer(serializers.Serializer[Any]):
    # No docstring: drf-spectacular would copy it into the schema of every subclass.
    # Fields are declared in snake_case and appear in camelCase in JSON, errors and OpenAPI.

    def get_fields(self) -> dict[str, serializers.Field[Any, Any, Any, Any]]:
        fields = {}
        for name, field in super().get_fields().items():
            json_name = convert_to_camel_case(name)
            if json_name != name and field.source is None:
                field.source = name
            fields[json_name] = field
        return fields

    @classmethod
    def parse_input(cls, data: object) -> dict[str, Any]:
        """Return the validated `data` with snake_case keys, or raise ValidationError."""
        serializer = cls(data=data)
        try:
            serializer.is_valid(raise_exception=True)
        except RecursionError as error:
            # Fields call str() on a value, which needs more stack than parsing it did.
            raise ParseError("The request body is nested too deeply.") from error
        return dict(serializer.validated_data)


class FieldErrorSerializer(CamelCaseSerializer):
    field = serializers.CharField()
    code = serializers.CharField(help_text="For example required, blank, invalid or max_length.")
    message = serializers.CharField()


class ApiErrorSerializer(CamelCaseSerializer):
    code = serializers.ChoiceField(ErrorCode.choices)
    message = serializers.CharField(help_text="English text for developers.")
    field_errors = FieldErrorSerializer(many=True, required=False, help_text="With invalid_input.")
    muted_until = serializers.DateTimeField(required=False, help_text="With muted.")
    retry_after_s = serializers.IntegerField(required=False, help_text="With rate_limited.")


class HealthSerializer(CamelCaseSerializer):
    status = serializers.CharField()


class LocaleSerializer(CamelCaseSerializer):
    locale = serializers.ChoiceField(Locale.choices, default=Locale.EN.value)
