"""Conversion between the editable rows and bundle items."""

from django.db.models import QuerySet

from common.locales import Locale
from content import models, sections
from content.fields import Item
from content.sections import Content, Section

DRAFT_QUERIES: dict[Section, QuerySet[models.Draft]] = {
    sections.CHAPTERS: models.Chapter.objects.all(),
    sections.MEASURES: models.Measure.objects.prefetch_related("steps"),
    sections.TALK_DOWN_SCRIPTS: models.TalkDownScript.objects.prefetch_related("steps"),
    sections.MEDITATIONS: models.Meditation.objects.prefetch_related("cues"),
    sections.DAILY_TASKS: models.DailyTask.objects.all(),
    sections.INTEROCEPTIVE_EXERCISES: models.InteroceptiveExercise.objects.all(),
    sections.PROGRAM_WEEKS: models.ProgramWeek.objects.all(),
}


def find_draft(locale: str, section: Section, item_id: str | None) -> models.Draft | None:
    query = DRAFT_QUERIES[section]
    return query.filter(locale=locale, **{query.model.id_field_name: item_id}).first()


def read_drafts() -> Content:
    """Return all drafts as unvalidated content."""
    return {
        locale: {section.key: read_items(locale, section) for section in sections.SECTIONS}
        for locale in Locale.values
    }


def read_items(locale: str, section: Section) -> list[Item]:
    items = [draft.build_item() for draft in DRAFT_QUERIES[section].filter(locale=locale)]
    if section is sections.CHAPTERS:
        return [{**item, "order": order} for order, item in enumerate(items, start=1)]
    return items


def replace_drafts(content: Content) -> None:
    """Make the drafts equal to `content`. Rows are reused, so their admin addresses stay valid."""
    for locale, locale_content in content.items():
        for section, query in DRAFT_QUERIES.items():
            kept_keys = []
            for index, item in enumerate(locale_content[section.key]):
                existing_draft = find_draft(locale, section, item[section.id_key])
                draft = existing_draft or query.model(locale=locale)
                draft.save_item(item, index)
                kept_keys.append(draft.pk)
            query.filter(locale=locale).exclude(pk__in=kept_keys).delete()
