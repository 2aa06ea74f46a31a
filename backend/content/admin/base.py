from typing import Any

from django import forms
from django.contrib import admin
from django.db import models
from django.http import HttpRequest

from content.admin.forms import AUDIO_HELP_TEXT, AudioInput
from content.models import Draft

STYLESHEETS = {"all": ["content/admin.css"]}

FORM_FIELD_OVERRIDES: dict[type[models.Field[Any, Any]], dict[str, object]] = {
    models.TextField: {"widget": forms.Textarea({"rows": 2, "class": "content-text"})},
    models.FileField: {"widget": AudioInput, "help_text": AUDIO_HELP_TEXT},
}


class DraftAdmin(admin.ModelAdmin[Draft]):
    change_list_template = "admin/content/draft_list.html"
    formfield_overrides = FORM_FIELD_OVERRIDES
    list_filter = ["locale"]
    search_fields = ["title"]

    class Media:
        css = STYLESHEETS

    def get_readonly_fields(self, request: HttpRequest, obj: Draft | None = None) -> list[str]:
        # A changed id would detach the progress and favourites that users store under it.
        identity_fields = ["locale", obj.id_field_name] if obj else []
        return [*identity_fields, *self.readonly_fields]


class OrderedDraftAdmin(DraftAdmin):
    list_display = ["title", "locale", "slug", "position"]
    list_editable = ["position"]
    search_fields = ["title", "slug"]


class DraftInline(admin.TabularInline[models.Model, Draft]):
    classes = ["content-rows"]
    extra = 0
    formfield_overrides = FORM_FIELD_OVERRIDES
    min_num = 1
