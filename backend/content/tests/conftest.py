import pytest
from django.contrib.auth.models import Group
from django.test import Client

from accounts.models import User
from content.models import Chapter
from content.permissions import EDITOR_GROUP_NAME
from content.tests.helpers import run_command
from content.tests.samples import SourceDirectory


@pytest.fixture(autouse=True)
def media_root(settings, tmp_path):
    settings.MEDIA_ROOT = tmp_path / "storage"
    return settings.MEDIA_ROOT


@pytest.fixture
def source(tmp_path):
    return SourceDirectory(tmp_path / "content")


@pytest.fixture
def imported_source(db, source):
    run_command("import_content", source.path)
    return source


@pytest.fixture
def chapter(imported_source):
    return Chapter.objects.get(locale="en", slug="false-alarm")


@pytest.fixture
def editor(db):
    user = User.objects.create_user("editor@example.org", is_staff=True)
    user.groups.add(Group.objects.get(name=EDITOR_GROUP_NAME))
    return user


@pytest.fixture
def editor_client(editor, imported_source):
    client = Client()
    client.force_login(editor)
    return client
