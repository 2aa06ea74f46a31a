from pathlib import Path

from django.core.management import CommandError

from content.management.base import ContentCommand
from content.services import ImportResult, import_source
from content.source import MANIFEST_NAME, load_source


class Command(ContentCommand):
    help = (
        "Validate the content files and publish them, unless that would replace an editor's work."
    )

    def handle(self, *, content_directory: Path, **_options: object) -> None:
        source = load_source(content_directory)
        version = source.manifest.version
        match import_source(source=source):
            case ImportResult.IMPORTED:
                self.stdout.write(f"Imported content version {version}.")
            case ImportResult.UNCHANGED:
                self.stdout.write(f"Content version {version} is already published.")
            case ImportResult.OUTDATED:
                self.stdout.write(f"Skipped content version {version}: a newer one is published.")
            case ImportResult.UNPUBLISHED_EDITS:
                self.stderr.write(
                    f"Skipped content version {version}: the admin has unpublished edits. "
                    "See docs/content-editing.md."
                )
            case ImportResult.UNEXPORTED_PUBLICATION:
                self.stderr.write(
                    f"Skipped content version {version}: it lacks an editor's publication. "
                    "Run export_content and merge; see docs/content-editing.md."
                )
            case ImportResult.VERSION_REUSED:
                raise CommandError(
                    f"{content_directory / MANIFEST_NAME}: version: {version} is already published "
                    "with different content. Set it to the current Unix time (`date +%s`)."
                )
