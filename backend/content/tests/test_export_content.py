import json

import pytest
from django.core.files.base import ContentFile
from django.core.management import CommandError

from content.models import Chapter, TalkDownStep
from content.services import publish_drafts
from content.source import load_source
from content.tests.helpers import fetch_bundle, run_command
from content.tests.samples import SOURCE_VERSION, build_audio


@pytest.fixture
def publication(chapter, editor):
    chapter.body += "\n\n---\n\nÜber: a new ending."
    chapter.save()
    step = TalkDownStep.objects.get(script__locale="en")
    step.audio.save("take.mp3", ContentFile(build_audio(2)))
    return publish_drafts(editor=editor)


@pytest.mark.parametrize("locale", ["en", "de"])
def test_export_into_an_empty_directory_bundles_as_served(publication, tmp_path, locale):
    run_command("export_content", tmp_path / "exported")
    run_command("bundle_content", tmp_path / "exported", tmp_path)

    assert json.loads((tmp_path / f"{locale}.json").read_bytes()) == fetch_bundle(locale)


def test_exported_content_imports_as_unchanged(publication, source):
    run_command("export_content", source.path)

    assert "already published" in run_command("import_content", source.path)


def test_export_records_the_publication_that_the_files_include(publication, source):
    run_command("export_content", source.path)

    assert load_source(source.path).manifest.exported_version == publication.version


def test_export_changes_only_the_files_that_were_edited(publication, source):
    previous_files = source.read_files()

    run_command("export_content", source.path)

    assert {name for name, _ in source.read_files().items() - previous_files.items()} == {
        "manifest.yaml",
        "en/chapters/false-alarm.md",
        "en/talk-down-scripts.yaml",
        fetch_bundle()["talkDownScripts"][0]["steps"][0]["audioUrl"],
    }


def test_export_omits_unpublished_edits(publication, source):
    Chapter.objects.update(title="Unfinished")

    run_command("export_content", source.path)

    assert load_source(source.path).content["en"]["chapters"][0]["title"] == "A false alarm"


def test_export_deletes_the_file_of_a_removed_chapter(imported_source, editor):
    Chapter.objects.filter(slug="brain").delete()
    publish_drafts(editor=editor)

    run_command("export_content", imported_source.path)

    assert "en/chapters/brain.md" not in imported_source.read_files()


def test_export_refuses_to_overwrite_files_that_were_never_imported(publication, imported_source):
    imported_source.write_manifest(version=SOURCE_VERSION + 1)

    with pytest.raises(CommandError, match="never imported"):
        run_command("export_content", imported_source.path)


def test_export_needs_a_publication(db, source):
    with pytest.raises(CommandError, match="no publication"):
        run_command("export_content", source.path)
