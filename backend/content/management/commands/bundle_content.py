import json
from pathlib import Path

from django.core.management import CommandParser

from content.management.base import ContentCommand
from content.sections import build_bundle
from content.source import load_source


class Command(ContentCommand):
    help = "Validate the content files and write one bundle per language. Needs no database."
    requires_system_checks = []

    def add_arguments(self, parser: CommandParser) -> None:
        super().add_arguments(parser)
        parser.add_argument("output_directory", type=Path)

    def handle(
        self, *, content_directory: Path, output_directory: Path, **_options: object
    ) -> None:
        source = load_source(content_directory)
        output_directory.mkdir(parents=True, exist_ok=True)
        for locale, locale_content in source.content.items():
            bundle = build_bundle(locale, source.manifest.version, locale_content)
            text = json.dumps(bundle, ensure_ascii=False, indent=2) + "\n"
            (output_directory / f"{locale}.json").write_text(text, encoding="utf-8", newline="\n")
        self.stdout.write(f"Bundled version {source.manifest.version} into {output_directory}.")
