import mimetypes

from django.apps import AppConfig
from django.db.models.signals import post_migrate

from content.permissions import create_editor_group


class ContentConfig(AppConfig):
    name = "content"

    def ready(self) -> None:
        post_migrate.connect(create_editor_group, sender=self)
        # Python 3.11 knows these types only from /etc/mime.types, which minimal systems lack.
        mimetypes.add_type("audio/mp4", ".m4a")
        mimetypes.add_type("image/webp", ".webp")
