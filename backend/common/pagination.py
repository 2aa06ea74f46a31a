"""Keyset pagination: a page costs one index range scan, however deep it is."""

from collections.abc import Callable
from dataclasses import dataclass
from typing import Any

from django.core import signing
from django.db.models import Field, Func, QuerySet, Value
from django.db.models.lookups import GreaterThan, LessThan
from rest_framework import serializers

from common.serializers import CamelCaseSerializer

Row = dict[str, Any]


class PageQuerySerializer(CamelCaseSerializer):
    cursor = serializers.CharField(required=False, help_text="nextCursor of the previous page.")
    limit = serializers.IntegerField(min_value=1, max_value=100, default=20)


class PageSerializer(CamelCaseSerializer):
    next_cursor = serializers.CharField(allow_null=True, help_text="Null on the last page.")


@dataclass(frozen=True)
class Page:
    rows: list[Row]
    next_cursor: str | None

    def present_rows(self, present_row: Callable[[Row], Row]) -> Row:
        return {"items": [present_row(row) for row in self.rows], "nextCursor": self.next_cursor}


@dataclass(frozen=True)
class KeysetPaginator:
    """`key_fields` must be unique together, and an index must end with them.

    Avoid `id` alone on a filtered list: PostgreSQL then scans the primary key instead.
    """

    key_fields: tuple[str, ...]
    descending: bool = False

    def fetch_page(
        self, rows: QuerySet[Any, Any], *, limit: int, cursor: str | None = None
    ) -> Page:
        rows = rows.order_by(*self.key_fields)
        if self.descending:
            rows = rows.reverse()
        if cursor is not None:
            comparison = LessThan if self.descending else GreaterThan
            cursor_key = build_row_value(*map(Value, self._decode_cursor(cursor)))
            rows = rows.filter(comparison(build_row_value(*self.key_fields), cursor_key))
        fetched_rows = list(rows[: limit + 1])
        page_rows = fetched_rows[:limit]
        has_next_page = len(fetched_rows) > limit
        return Page(page_rows, self.encode_cursor(page_rows[-1]) if has_next_page else None)

    def encode_cursor(self, row: Row) -> str:
        return self._create_signer().sign_object([str(row[name]) for name in self.key_fields])

    def _decode_cursor(self, cursor: str) -> list[str]:
        try:
            return list(self._create_signer().unsign_object(cursor))
        except signing.BadSignature as error:
            raise serializers.ValidationError({"cursor": "Not a cursor of this list."}) from error

    def _create_signer(self) -> signing.Signer:
        # The signature guarantees that PostgreSQL can cast each value to its column's type.
        return signing.Signer(salt=",".join(self.key_fields))


def build_row_value(*expressions: str | Value) -> Func:
    return Func(*expressions, function="ROW", output_field=Field())
