"""Canonical text, so that browser input and source files compare equal.

No-break spaces are typography and stay as they are.
"""

import re
import unicodedata


def normalize_line(text: str) -> str:
    return re.sub(r"[ \t\r\n]+", " ", unicodedata.normalize("NFC", text)).strip()


def normalize_paragraphs(text: str) -> str:
    """Keep line breaks and indentation, which Markdown lists depend on."""
    lines = unicodedata.normalize("NFC", text).splitlines()
    joined_lines = "\n".join(re.sub(r"(?<=\S)[ \t]+", " ", line).rstrip() for line in lines)
    return re.sub(r"\n{3,}", "\n\n", joined_lines).strip()


def split_lines(text: str) -> list[str]:
    return [line for line in text.splitlines() if line.strip()]
