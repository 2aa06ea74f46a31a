"""The Markdown subset that the app's reader renders."""

from collections.abc import Iterator

from django.core.exceptions import ValidationError
from markdown_it import MarkdownIt
from markdown_it.token import Token

PARSER = MarkdownIt("commonmark").enable("table")

UNSUPPORTED_ELEMENTS = {
    "code_block": "indented code",
    "code_inline": "code",
    "fence": "code",
    "html_block": "HTML",
    "html_inline": "HTML",
    "link_open": "links",
    "table_open": "tables",
}


def iterate_tokens(markdown: str) -> Iterator[Token]:
    for token in PARSER.parse(markdown):
        yield token
        yield from token.children or []


def list_image_paths(markdown: str) -> list[str]:
    paths = (str(token.attrs["src"]) for token in iterate_tokens(markdown) if token.type == "image")
    return list(dict.fromkeys(paths))


def validate_markdown(markdown: str) -> None:
    for token in iterate_tokens(markdown):
        if token.type in UNSUPPORTED_ELEMENTS:
            raise ValidationError(f"A chapter cannot contain {UNSUPPORTED_ELEMENTS[token.type]}.")
        if token.tag == "h1":
            raise ValidationError(
                "The title is the only top-level heading. Start headings with ##."
            )
        if token.type == "image" and not token.content.strip():
            raise ValidationError(
                f"The image {token.attrs['src']} needs a description between its square brackets."
            )
