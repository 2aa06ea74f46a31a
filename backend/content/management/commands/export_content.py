from pathlib import Path

from django.core.management import CommandError

from content.export import export_publication
from content.management.base import ContentCommand
from content.models import Publication
from content.source import MANIFEST_NAME, read_manifest


class Command(ContentCommand):
    help = "Write the latest publication and its media to the content files."

    def handle(self, *, content_directory: Path, **_options: object) -> None:
        publication = Publication.objects.first()
        if publication is None:
            raise CommandError("The database has no publication to export.")
        manifest_path = content_directory / MANIFEST_NAME
        if manifest_path.exists():
            version = read_manifest(content_directory).version
            if not Publication.objects.filter(version=version).exists():
                raise CommandError(
                    f"{manifest_path}: version: {version} was never imported, so its changes "
                    "would be lost. Export into an empty --content-directory and merge."
                )
        export_publication(publication, content_directory)
        self.stdout.write(f"Exported content version {publication.version} to {content_directory}.")
