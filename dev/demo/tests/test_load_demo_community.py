import json
import runpy
import subprocess
import sys
from pathlib import Path

import pytest

from accounts.models import User
from chat.models import Message
from forum.models import Reply, Thread
from moderation.models import Report

DEMO_DIRECTORY = Path(__file__).resolve().parents[1]


def create_demo_records():
    runpy.run_path(DEMO_DIRECTORY / "demo_records.py")["create_demo_records"]()


def count_records():
    return [model.objects.count() for model in [User, Thread, Reply, Message, Report]]


def run_loader(**environment):
    command = [sys.executable, DEMO_DIRECTORY / "load_demo_community.py"]
    return subprocess.run(command, env=environment, capture_output=True, text=True, check=False)


@pytest.mark.django_db
def test_second_run_adds_nothing():
    create_demo_records()
    first_counts = count_records()

    create_demo_records()

    assert all(first_counts)
    assert count_records() == first_counts


@pytest.mark.django_db
def test_every_login_signs_in(client):
    create_demo_records()

    for login in json.loads((DEMO_DIRECTORY / "logins.json").read_bytes()):
        response = client.post("/auth/password", login, content_type="application/json")
        assert response.json()["profile"]["role"] == login["role"]


def test_production_settings_are_refused():
    result = run_loader(DJANGO_SETTINGS_MODULE="config.settings.production")

    assert "Demo data requires DJANGO_SETTINGS_MODULE" in result.stderr


@pytest.mark.parametrize(
    ("parameters", "environment", "expected"),
    [
        ({}, {}, True),
        ({"host": "/run/postgresql"}, {}, True),
        ({"host": "localhost"}, {"PGHOST": "db.example.org"}, True),
        ({"host": "db.example.org"}, {}, False),
        ({"host": "localhost,db.example.org"}, {}, False),
        ({"host": "localhost", "hostaddr": "192.0.2.1"}, {}, False),
        ({}, {"PGHOST": "db.example.org"}, False),
        ({}, {"PGSERVICE": "production"}, False),
    ],
)
def test_only_a_local_database_is_accepted(parameters, environment, expected):
    is_database_local = runpy.run_path(DEMO_DIRECTORY / "load_demo_community.py")[
        "is_database_local"
    ]

    assert is_database_local(parameters, environment) is expected
