"""A small valid content directory, and media built in memory."""

import io

import frontmatter
import yaml
from PIL import Image

SOURCE_VERSION = 1_700_000_000
IMAGE_PATH = "media/illustrations/alarm.webp"
AUDIO_PATH = "media/audio/arriving.mp3"

# MPEG-1 Layer III at 32 kbit/s and 48 kHz: 96 bytes last 24 ms.
SILENT_MP3_FRAME = b"\xff\xfb\x14\xc0".ljust(96, b"\0")
MP3_FRAME_SECONDS = 0.024

CHAPTER = {
    "group": "causes",
    "summary": "What happens.",
    "icon": "brain",
    "activity": {"kind": "practise", "refId": "five-senses", "title": "Try it"},
    "sources": ["First source", "Second source"],
}

LISTS = {
    "measures.yaml": [
        {
            "id": measure_id,
            "title": title,
            "summary": "Come back to the room.",
            "icon": "eye",
            "steps": [{"text": "Look.", "seconds": 20}, {"text": "Listen.", "seconds": 15}],
            "practiceAdvice": "Practise on a calm day.",
        }
        for measure_id, title in [("five-senses", "Five senses"), ("name-it", "Name it")]
    ],
    "talk-down-scripts.yaml": [
        {
            "id": "main",
            "title": "Talk-down",
            "summary": "Step by step.",
            "steps": [{"text": "Feel your feet.", "pauseS": 4}],
        }
    ],
    "meditations.yaml": [
        {
            "id": "arriving",
            "title": "Arriving",
            "summary": "A short start.",
            "narrator": "Your phone's voice",
            "narrated": False,
            "palette": "dawn",
            "durationS": 6,
            "audioUrl": AUDIO_PATH,
            "cues": [{"atS": 1, "text": "Settle in."}, {"atS": 4, "text": "Look around."}],
        }
    ],
    "daily-tasks.yaml": [
        {"id": "log-day", "kind": "diary", "title": "Log your day", "hint": "One tap."},
        {
            "id": "read-alarm",
            "kind": "read",
            "refId": "false-alarm",
            "title": "Read a chapter",
            "hint": "Three minutes.",
            "programWeek": 1,
        },
    ],
    "interoceptive-exercises.yaml": [
        {
            "id": "spinning",
            "title": "Spinning",
            "icon": "refresh-cw",
            "sensations": "Dizziness",
            "instructions": ["Stand up.", "Turn around."],
            "durationS": 30,
        }
    ],
    "program-weeks.yaml": [{"number": 1, "title": "Understand", "summary": "Learn the basics."}],
}


def build_image(color="teal", image_format="WEBP", size=(10, 7)):
    buffer = io.BytesIO()
    Image.new("RGB", size, color).save(buffer, image_format)
    return buffer.getvalue()


def build_audio(duration_seconds):
    return SILENT_MP3_FRAME * round(duration_seconds / MP3_FRAME_SECONDS)


class SourceDirectory:
    def __init__(self, path):
        self.path = path
        self.write_manifest(version=SOURCE_VERSION)
        self.write_file(IMAGE_PATH, build_image())
        self.write_file(AUDIO_PATH, build_audio(6))
        for locale, title in [("en", "A false alarm"), ("de", "Ein Fehlalarm im Körper")]:
            body = f"## Start\n\nSome text.\n\n![A smoke alarm]({IMAGE_PATH})"
            self.write_chapter(f"{locale}/chapters/false-alarm.md", body, order=1, title=title)
            self.write_chapter(f"{locale}/chapters/brain.md", "More text.", order=2, title="Brain")
            for file_name, items in LISTS.items():
                self.write_yaml(f"{locale}/{file_name}", items)

    def write_file(self, name, data):
        path = self.path / name
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(data)

    def write_yaml(self, name, value):
        self.write_file(name, yaml.safe_dump(value).encode())

    def write_manifest(self, **values):
        self.write_yaml("manifest.yaml", values)

    def write_chapter(self, name, body, **front_matter):
        post = frontmatter.Post(body, **{**CHAPTER, **front_matter})
        self.write_file(name, frontmatter.dumps(post).encode())

    def edit_chapter(self, body=None, **front_matter):
        name = "en/chapters/false-alarm.md"
        post = frontmatter.load(self.path / name)
        self.write_chapter(name, body or post.content, **{**post.metadata, **front_matter})

    def edit_first_item(self, name, **values):
        first_item, *other_items = yaml.safe_load((self.path / name).read_bytes())
        self.write_yaml(name, [{**first_item, **values}, *other_items])

    def read_files(self):
        paths = (path for path in self.path.rglob("*") if path.is_file())
        return {path.relative_to(self.path).as_posix(): path.read_bytes() for path in paths}
