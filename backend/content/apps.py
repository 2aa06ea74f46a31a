from django.apps import AppConfig
from django.db.models.signals import post_migrate

from content.permissions import create_editor_group


class ContentConfig(AppConfig):
    name = "content"

    def ready(self) -> None:
        post_migrate.connect(create_editor_group, sender=self)
