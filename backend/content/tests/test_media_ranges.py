"""iOS plays remote audio only from a server that answers byte-range requests."""

import httpx
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage

from config.routing import create_application
from content.tests.samples import build_audio

AUDIO = build_audio(1)


async def fetch_range(byte_range):
    transport = httpx.ASGITransport(create_application())
    # Saved after the application has started, as an upload is.
    storage_name = default_storage.save("audio/take.mp3", ContentFile(AUDIO))
    async with httpx.AsyncClient(transport=transport, base_url="http://testserver") as client:
        return await client.get(f"media/{storage_name}", headers={"Range": f"bytes={byte_range}"})


async def test_first_two_bytes_are_served_as_partial_content():
    response = await fetch_range("0-1")

    assert (response.status_code, response.content) == (206, AUDIO[:2])
    assert response.headers["Content-Range"] == f"bytes 0-1/{len(AUDIO)}"


async def test_range_past_the_end_is_refused():
    response = await fetch_range(f"{len(AUDIO)}-")

    assert response.status_code == 416
