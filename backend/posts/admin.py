from django.contrib import admin
from django.forms import ModelForm
from django.http import HttpRequest

from posts.models import Topic


class TopicAdmin(admin.ModelAdmin[Topic]):
    list_display = ["name_en", "name_de", "order"]

    def get_readonly_fields(self, request: HttpRequest, obj: Topic | None = None) -> list[str]:
        return ["id"] if obj else []

    def save_model(
        self, request: HttpRequest, obj: Topic, form: ModelForm[Topic], change: bool
    ) -> None:
        # A full save could write back a room's stale last_sequence.
        obj.save(update_fields=form.changed_data if change else None)
