"""A short, seeded Schemathesis run against openapi.yaml.

For a longer run of all phases, set for example FUZZING_OPTIONS="--max-time=300 --seed=2".
"""

import os
import subprocess
import sys

import pytest
from django.conf import settings

from accounts.services.sessions import create_session_token
from chat.models import Message
from tests.api import report_post
from tests.factories import MessageFactory, ReplyFactory, UserFactory

pytestmark = pytest.mark.django_db(transaction=True, reset_sequences=True)

FUZZING_OPTIONS = os.environ.get("FUZZING_OPTIONS", "--phases=fuzzing --max-examples=15").split()


@pytest.fixture
def run_schemathesis(server_client, tmp_path):
    for post in [*ReplyFactory.create_batch(5), *MessageFactory.create_batch(5)]:
        report_post(post)

    def run_schemathesis(*options):
        command = [
            *[sys.executable, "-m", "schemathesis.cli"],
            f"--config-file={settings.BASE_DIR / 'tests' / 'schemathesis.toml'}",
            *["run", settings.BASE_DIR / "openapi.yaml"],
            f"--url={server_client.base_url}",
            "--suppress-health-check=all",
            "--request-timeout=60",
            *FUZZING_OPTIONS,
            *options,
        ]
        # The empty environment excludes proxy variables.
        return subprocess.run(command, cwd=tmp_path, env={}, check=False)

    return run_schemathesis


def test_replies_to_a_visitor_match_the_schema(run_schemathesis):
    result = run_schemathesis()

    assert result.returncode == 0


def test_replies_to_a_moderator_match_the_schema(run_schemathesis):
    moderator = UserFactory(moderator=True)

    result = run_schemathesis(
        f"--header=Authorization: Bearer {create_session_token(user=moderator)}",
        # These operations have no input and would revoke the token.
        "--exclude-operation-id=signOut",
        "--exclude-operation-id=deleteAccount",
    )

    assert result.returncode == 0
    assert Message.objects.filter(author=moderator).exists()
