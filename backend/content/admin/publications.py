from dataclasses import dataclass
from typing import cast

from django.contrib import admin, messages
from django.core.exceptions import PermissionDenied
from django.core.files.storage import default_storage
from django.db.models import QuerySet
from django.http import HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404, redirect
from django.template.response import TemplateResponse
from django.urls import URLPattern, path, reverse
from django.views.decorators.http import require_POST

from accounts.models import User
from common.locales import Locale
from content.changes import list_unpublished_changes
from content.drafts import find_draft, read_drafts
from content.models import Publication
from content.problems import InvalidContentError, Location, Problem
from content.services import publish_drafts, restore_drafts
from content.validation import validate_content


@dataclass(frozen=True)
class ItemRow:
    language: str
    item_name: str
    title: str
    url: str | None
    text: str


def build_row(location: Location, text: str) -> ItemRow:
    draft = find_draft(location.locale, location.section, location.item_id)
    return ItemRow(
        language=Locale(location.locale).label,
        item_name=location.section.item_name,
        title=str(draft or location.item_id or "Whole list"),
        url=reverse(f"admin:content_{draft._meta.model_name}_change", args=[draft.pk])
        if draft
        else None,
        text=text,
    )


def list_draft_problems() -> list[Problem]:
    try:
        validate_content(read_drafts(), default_storage)
    except InvalidContentError as error:
        return error.problems
    return []


@admin.register(Publication)
class PublicationAdmin(admin.ModelAdmin[Publication]):
    fields = ["format_time", "version", "origin", "get_editor_email"]
    list_display = ["format_time", "version", "origin", "get_editor_email"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[Publication]:
        return super().get_queryset(request).select_related("published_by").defer("content")

    def get_urls(self) -> list[URLPattern]:
        view = self.admin_site.admin_view(require_POST(self.restore_view))
        restore_url = path("<int:version>/restore/", view, name="content_publication_restore")
        return [restore_url, *super().get_urls()]

    def has_change_permission(self, request: HttpRequest, obj: object = None) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: object = None) -> bool:
        return False

    @admin.display(description="Published")
    def format_time(self, publication: Publication) -> str:
        return f"{publication.published_at:%d %B %Y, %H:%M %Z}"

    @admin.display(description="Editor")
    def get_editor_email(self, publication: Publication) -> str:
        return publication.published_by.email if publication.published_by else ""

    def add_view(
        self, request: HttpRequest, form_url: str = "", extra_context: object = None
    ) -> HttpResponse:
        """The Publish page: what would change, and what prevents it."""
        if not self.has_add_permission(request):
            raise PermissionDenied
        changes = list_unpublished_changes()
        if request.method == "POST":
            if changes:
                self.publish_changes(request)
            return redirect("admin:content_publication_add")
        context = {
            **self.admin_site.each_context(request),
            "title": "Publish",
            "latest": self.get_queryset(request).first(),
            "changes": [build_row(change.location, change.kind.title()) for change in changes],
            "problems": [
                build_row(problem.location, problem.message) for problem in list_draft_problems()
            ],
        }
        return TemplateResponse(request, "admin/content/publication/publish.html", context)

    def publish_changes(self, request: HttpRequest) -> None:
        try:
            publish_drafts(editor=cast(User, request.user))
        except InvalidContentError:
            messages.error(request, "Nothing was published. Please fix the problems below.")
        else:
            messages.success(request, "Published. The app gets the changes when it next connects.")

    def restore_view(self, request: HttpRequest, version: int) -> HttpResponse:
        if not self.has_add_permission(request):
            raise PermissionDenied
        restore_drafts(publication=get_object_or_404(Publication, version=version))
        messages.success(request, "The drafts now match that publication.")
        return redirect("admin:content_publication_add")
