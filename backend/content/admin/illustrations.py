from django.contrib import admin
from django.http import HttpRequest
from django.utils.html import format_html

from content.admin.base import STYLESHEETS
from content.admin.forms import IllustrationForm
from content.models import Illustration


@admin.register(Illustration)
class IllustrationAdmin(admin.ModelAdmin[Illustration]):
    form = IllustrationForm
    list_display = ["render_preview", "render_markdown"]
    search_fields = ["image"]

    class Media:
        css = STYLESHEETS

    def has_change_permission(self, request: HttpRequest, obj: object = None) -> bool:
        # Chapters refer to the file by path, so replacing it here would change none of them.
        return False

    @admin.display(description="Picture")
    def render_preview(self, illustration: Illustration) -> str:
        return format_html(
            '<img class="content-preview" src="{}" alt="{}" loading="lazy">',
            illustration.image.url,
            illustration,
        )

    @admin.display(description="Paste into a chapter, with a description between [ and ]")
    def render_markdown(self, illustration: Illustration) -> str:
        return format_html('<code class="content-snippet">![]({})</code>', illustration)
