import shutil

import pytest
from django.core.management import CommandError

from content.models import Chapter, Illustration, Measure, Publication
from content.services import publish_drafts
from content.tests.helpers import fetch_bundle, read_media, run_command
from content.tests.samples import (
    AUDIO_PATH,
    IMAGE_PATH,
    LISTS,
    SOURCE_VERSION,
    build_audio,
    build_image,
)


def import_version(source, version=SOURCE_VERSION + 1, **manifest):
    source.write_manifest(version=version, **manifest)
    return run_command("import_content", source.path)


def rename_draft(chapter):
    chapter.title = "From the editor"
    chapter.save()


def fetch_chapter_title():
    return fetch_bundle()["chapters"][0]["title"]


def test_import_copies_media_into_storage(imported_source):
    assert read_media(IMAGE_PATH) == build_image()
    assert read_media(AUDIO_PATH) == build_audio(6)


def test_import_lists_each_illustration_once(imported_source):
    import_version(imported_source)

    assert [str(illustration) for illustration in Illustration.objects.all()] == [IMAGE_PATH]


def test_second_import_changes_nothing(imported_source, media_root):
    expected_paths = sorted(media_root.rglob("*"))

    output = run_command("import_content", imported_source.path)

    assert "already published" in output
    assert Publication.objects.count() == 1
    assert sorted(media_root.rglob("*")) == expected_paths


def test_newer_source_updates_publication_and_existing_draft(imported_source, chapter):
    imported_source.edit_chapter(title="From the files")

    import_version(imported_source)

    assert fetch_chapter_title() == "From the files"
    assert Chapter.objects.get(pk=chapter.pk).title == "From the files"


def test_item_removed_from_the_source_loses_its_draft(imported_source):
    imported_source.write_yaml("en/measures.yaml", LISTS["measures.yaml"][:1])

    import_version(imported_source)

    assert Measure.objects.get(slug="name-it").locale == "de"


def test_changed_source_under_the_same_version_is_refused(imported_source):
    imported_source.edit_chapter(title="From the files")

    with pytest.raises(CommandError, match=r"manifest\.yaml: version: .* different content"):
        run_command("import_content", imported_source.path)


def test_invalid_source_leaves_the_publication_in_place(imported_source):
    imported_source.edit_chapter(icon="rocket")

    with pytest.raises(CommandError, match=r"false-alarm\.md: icon"):
        import_version(imported_source)

    assert fetch_bundle()["version"] == SOURCE_VERSION


@pytest.mark.parametrize("version", [SOURCE_VERSION, SOURCE_VERSION + 1])
def test_import_keeps_an_unpublished_edit(imported_source, chapter, version):
    rename_draft(chapter)

    import_version(imported_source, version)

    assert Chapter.objects.get(pk=chapter.pk).title == "From the editor"


def test_import_keeps_an_unpublished_deletion(imported_source):
    Measure.objects.filter(slug="name-it").delete()

    output = import_version(imported_source)

    assert "unpublished edits" in output
    assert not Measure.objects.filter(slug="name-it").exists()


@pytest.mark.parametrize("offset_seconds", [-60, 60])
def test_import_keeps_a_publication_that_the_source_lacks(
    imported_source, chapter, editor, offset_seconds
):
    rename_draft(chapter)
    publication = publish_drafts(editor=editor)

    output = import_version(imported_source, publication.version + offset_seconds)

    assert "it lacks an editor's publication" in output
    assert fetch_chapter_title() == "From the editor"


def test_repeated_import_keeps_a_newer_publication(imported_source, chapter, editor):
    rename_draft(chapter)
    publish_drafts(editor=editor)

    output = run_command("import_content", imported_source.path)

    assert "a newer one is published" in output
    assert fetch_chapter_title() == "From the editor"


def test_source_based_on_the_editors_publication_is_imported(imported_source, chapter, editor):
    rename_draft(chapter)
    publication = publish_drafts(editor=editor)
    imported_source.edit_chapter(title="Merged")

    import_version(imported_source, publication.version + 60, exportedVersion=publication.version)

    assert fetch_chapter_title() == "Merged"


def test_changed_image_gets_a_new_path_and_the_old_path_keeps_its_bytes(imported_source):
    imported_source.write_file(IMAGE_PATH, build_image("red"))

    import_version(imported_source)

    [new_path] = fetch_bundle()["chapters"][0]["imageUrls"]
    assert read_media(new_path) == build_image("red")
    assert read_media(IMAGE_PATH) == build_image()


def test_changed_audio_gets_a_new_path_and_the_old_path_keeps_its_bytes(imported_source):
    imported_source.write_file(AUDIO_PATH, build_audio(6.5))

    import_version(imported_source)

    assert read_media(fetch_bundle()["meditations"][0]["audioUrl"]) == build_audio(6.5)
    assert read_media(AUDIO_PATH) == build_audio(6)


def test_import_of_changed_media_is_idempotent(imported_source):
    imported_source.write_file(IMAGE_PATH, build_image("red"))
    import_version(imported_source)

    assert "already published" in import_version(imported_source)


def test_import_restores_media_that_storage_lost(imported_source, media_root):
    shutil.rmtree(media_root)

    run_command("import_content", imported_source.path)

    assert read_media(IMAGE_PATH) == build_image()


def test_path_of_a_lost_file_is_not_reused_for_other_bytes(imported_source, media_root):
    shutil.rmtree(media_root)
    imported_source.write_file(IMAGE_PATH, build_image("red"))

    import_version(imported_source)

    assert fetch_bundle()["chapters"][0]["imageUrls"] != [IMAGE_PATH]
