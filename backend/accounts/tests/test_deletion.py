import io
from datetime import datetime

import pytest
from django.core.management import call_command

from accounts.models import RetainedMute
from accounts.tests.helpers import obtain_code, verify_code
from moderation.tasks import clear_expired_mutes
from tests.api import report_post, sign_in
from tests.factories import MessageFactory, ReplyFactory, ThreadFactory, UserFactory

pytestmark = pytest.mark.django_db


def dump_database():
    output = io.StringIO()
    call_command("dumpdata", stdout=output)
    return output.getvalue()


def test_deletion_revokes_every_token(member, member_client):
    other_client = sign_in(member)

    member_client.delete("/me")

    assert {client.get("/me").status_code for client in [member_client, other_client]} == {401}


@pytest.mark.parametrize("is_muted", [False, True])
def test_deletion_leaves_no_personal_data_in_the_database(is_muted):
    member = UserFactory(muted=is_muted)
    member_client = sign_in(member)
    member_client.post("/auth/code", {"email": member.email})
    member_client.put(f"/blocks/{UserFactory().id}")
    sign_in(UserFactory()).put(f"/blocks/{member.id}")
    report_post(ThreadFactory(), reporter=member)
    ThreadFactory(author=member)

    member_client.delete("/me")

    dump = dump_database()
    assert not [
        value for value in [member.email, member.display_name, str(member.id)] if value in dump
    ]


@pytest.mark.parametrize("status", ["visible", "auto_hidden", "hidden"])
def test_deletion_erases_the_text_of_all_posts(member, member_client, status):
    ThreadFactory(author=member, title="Confidential", body="Confidential", status=status)
    ReplyFactory(author=member, body="Confidential", status=status)
    MessageFactory(author=member, body="Confidential", status=status)

    assert member_client.delete("/me").status_code == 204
    assert "Confidential" not in dump_database()


def test_deletion_keeps_the_replies_of_others(member, member_client):
    reply = ReplyFactory(thread__author=member)

    member_client.delete("/me")

    replies = sign_in(reply.author).get(f"/threads/{reply.thread_id}/replies").json()["items"]
    assert [item["body"] for item in replies] == [reply.body]


def test_deletion_in_the_admin_site_erases_the_same_data(member, admin_client):
    ThreadFactory(author=member, body="Confidential")

    admin_client.post(f"/admin/accounts/user/{member.id}/delete/", {"post": "yes"})

    dump = dump_database()
    assert "Confidential" not in dump
    assert member.email not in dump


def test_recreated_account_is_still_muted():
    user = UserFactory(muted=True)
    sign_in(user).delete("/me")
    clear_expired_mutes()

    profile = verify_code(obtain_code(user.email), user.email).json()["profile"]

    assert datetime.fromisoformat(profile["mutedUntil"]) == user.muted_until


def test_mute_of_a_deleted_account_is_erased_when_it_ends(clock):
    user = UserFactory(muted=True)
    sign_in(user).delete("/me")

    clock.move_to(user.muted_until)
    clear_expired_mutes()

    assert not RetainedMute.objects.exists()
