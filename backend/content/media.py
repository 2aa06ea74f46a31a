"""Media paths and checks.

The app caches and bundles media by path, so a path must always name the same bytes.
A path (`media/audio/walking.m4a`) is a storage name behind `PATH_PREFIX`.
"""

import re
import secrets
from pathlib import PurePosixPath
from typing import BinaryIO, cast

from django.core.exceptions import ValidationError
from django.core.files import File
from django.db import models
from django.template.defaultfilters import filesizeformat
from django.utils.text import slugify
from PIL import Image
from tinytag import TinyTag, TinyTagException

from content import limits

PATH_PREFIX = "media/"
PATH_PATTERN = re.compile(r"media/(audio|illustrations)/[a-z0-9][a-z0-9._-]{0,99}")
IMAGE_FORMATS = {".webp": "WEBP", ".png": "PNG", ".jpg": "JPEG", ".jpeg": "JPEG"}
# Prefixes of the MIME types that both iOS and Android play. An .m4a file may also hold ALAC.
AUDIO_TYPES = {".m4a": 'audio/mp4; codecs="mp4a.40.', ".mp3": "audio/mpeg"}
MISSING_FILE_MESSAGE = "The file does not exist."


def get_media_path(storage_name: str | None) -> str | None:
    return PATH_PREFIX + storage_name if storage_name else None


def get_storage_name(media_path: str | None) -> str:
    return (media_path or "").removeprefix(PATH_PREFIX)


def generate_file_name(uploaded_name: str) -> str:
    path = PurePosixPath(uploaded_name)
    stem = slugify(path.stem)[:40] or "upload"
    return f"{stem}.{secrets.token_hex(6)}{path.suffix.lower()}"


def generate_image_name(_instance: models.Model, uploaded_name: str) -> str:
    return f"illustrations/{generate_file_name(uploaded_name)}"


def generate_audio_name(_instance: models.Model, uploaded_name: str) -> str:
    return f"audio/{generate_file_name(uploaded_name)}"


def get_extension(file: "File[bytes]") -> str:
    return PurePosixPath(file.name or "").suffix.lower()


def validate_size(file: "File[bytes]", max_bytes: int) -> None:
    try:
        size_bytes = file.size
    except FileNotFoundError as error:
        raise ValidationError(MISSING_FILE_MESSAGE) from error
    if size_bytes > max_bytes:
        raise ValidationError(f"The file is larger than {filesizeformat(max_bytes)}.")


def validate_image(file: "File[bytes]") -> None:
    validate_size(file, limits.IMAGE_MAX_BYTES)
    image_format = IMAGE_FORMATS.get(get_extension(file))
    if image_format is None:
        raise ValidationError(f"An image must be one of: {', '.join(IMAGE_FORMATS)}.")
    try:
        with Image.open(file, formats=[image_format]) as image:
            if max(image.size) > limits.IMAGE_MAX_SIDE_PIXELS:
                raise ValidationError(
                    f"The image is wider or taller than {limits.IMAGE_MAX_SIDE_PIXELS} pixels."
                )
            image.load()
    except (OSError, Image.DecompressionBombError) as error:
        raise ValidationError(f"The file is not a readable {image_format} image.") from error


def read_audio_duration(file: "File[bytes]") -> float:
    """Return the duration in seconds, or raise if `file` is not what its extension says."""
    extension = get_extension(file)
    if extension not in AUDIO_TYPES:
        raise ValidationError(f"Audio must be one of: {', '.join(AUDIO_TYPES)}.")
    message = f"The file is not readable {extension} audio. Export it as AAC or MP3."
    file.seek(0)
    try:
        # Given a file name, tinytag would trust its extension instead of the file's signature.
        audio = TinyTag.get(file_obj=cast(BinaryIO, file), tags=False)
    except TinyTagException as error:
        raise ValidationError(message) from error
    if not audio.duration or not (audio.mime_type or "").startswith(AUDIO_TYPES[extension]):
        raise ValidationError(message)
    return audio.duration


def validate_audio(file: "File[bytes]") -> None:
    validate_size(file, limits.AUDIO_MAX_BYTES)
    read_audio_duration(file)
