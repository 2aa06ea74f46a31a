from pathlib import Path

from django.core.management import BaseCommand, CommandParser

from content.source import DEFAULT_DIRECTORY


class ContentCommand(BaseCommand):
    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "--content-directory",
            type=Path,
            default=DEFAULT_DIRECTORY,
            help="Directory with manifest.yaml (default: the repository's content/).",
        )
