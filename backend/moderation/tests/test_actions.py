from datetime import UTC, datetime, timedelta

import pytest
from django.utils import timezone

from accounts.models import User
from moderation.models import ActionRecord, Report
from moderation.tasks import clear_expired_mutes
from tests.api import build_target, get_error, get_field_errors, report_post, sign_in
from tests.factories import MessageFactory, ReplyFactory, ThreadFactory, UserFactory

pytestmark = pytest.mark.django_db


def send_action(client, action, post, days=3):
    fields = {"days": days} if action == "mute" else {}
    response = client.post(f"/moderation/{action}", {**build_target(post), **fields})
    post.refresh_from_db()
    return response


def set_pinned(client, thread, *, pinned):
    response = client.post("/moderation/pin", {"threadId": thread.id, "pinned": pinned})
    thread.refresh_from_db()
    return response


def test_acceptance_check_11_muted_user_is_told_when_to_post_again(moderator, clock):
    """acceptance check 11: a muted user's chat message is refused with the mute's end."""
    clock.move_to(datetime(2030, 5, 1, 12, tzinfo=UTC))
    message = MessageFactory()
    send_action(sign_in(moderator), "mute", message, days=3)

    response = sign_in(message.author).post("/messages", {"roomId": "lounge", "body": "Hello"})

    assert get_error(response) == (403, "muted")
    assert response.json()["mutedUntil"] == "2030-05-04T12:00:00Z"


@pytest.mark.parametrize("post_factory", [ThreadFactory, ReplyFactory, MessageFactory])
@pytest.mark.parametrize(
    ("action", "post_status", "report_status"),
    [
        ("hide", "hidden", "actioned"),
        ("mute", "hidden", "actioned"),
        ("dismiss", "visible", "dismissed"),
    ],
)
def test_action_resolves_the_report(
    moderator_client, post_factory, action, post_status, report_status
):
    post = post_factory()
    report_post(post)

    send_action(moderator_client, action, post)

    assert (post.status, Report.objects.get().status) == (post_status, report_status)
    assert moderator_client.get("/moderation/queue").json()["items"] == []


def test_dismiss_restores_an_auto_hidden_thread_with_its_pin(moderator_client, member_client):
    thread = ThreadFactory(pinned=True)
    for _ in range(3):
        report_post(thread)

    send_action(moderator_client, "dismiss", thread)

    detail = member_client.get(f"/threads/{thread.id}").json()
    assert (detail["body"], detail["pinned"]) == (thread.body, True)


def test_dismiss_does_not_undo_the_hide_of_a_moderator(moderator_client):
    thread = ThreadFactory(status="auto_hidden")
    send_action(moderator_client, "hide", thread)

    send_action(moderator_client, "dismiss", thread)

    assert thread.status == "hidden"


def test_shorter_mute_keeps_the_longer_one(moderator_client):
    message = MessageFactory()
    long_mute = send_action(moderator_client, "mute", message, days=30).json()

    assert send_action(moderator_client, "mute", message, days=1).json() == long_mute


@pytest.mark.parametrize(("days", "expected_code"), [(0, "min_value"), (366, "max_value")])
def test_mute_lasts_1_to_365_days(moderator_client, days, expected_code):
    response = send_action(moderator_client, "mute", MessageFactory(), days=days)

    assert get_field_errors(response) == {"days": expected_code}


def test_deleted_account_cannot_be_muted(moderator_client):
    message = MessageFactory()
    sign_in(message.author).delete("/me")

    assert get_error(send_action(moderator_client, "mute", message)) == (409, "post_removed")


def test_profile_shows_no_expired_mute():
    user = UserFactory(muted_until=timezone.now() - timedelta(seconds=1))

    assert sign_in(user).get("/me").json()["mutedUntil"] is None


def test_periodic_task_clears_only_expired_mutes():
    UserFactory(muted_until=timezone.now() - timedelta(seconds=1))
    muted_user = UserFactory(muted=True)

    clear_expired_mutes()

    assert User.objects.get(muted_until__isnull=False) == muted_user


@pytest.mark.parametrize("pinned", [True, False])
def test_moderator_pins_and_unpins(moderator_client, pinned):
    thread = ThreadFactory(pinned=not pinned)

    set_pinned(moderator_client, thread, pinned=pinned)

    assert thread.pinned is pinned


def test_removed_thread_cannot_be_pinned(moderator_client):
    response = set_pinned(moderator_client, ThreadFactory(status="hidden"), pinned=True)

    assert get_error(response) == (409, "post_removed")


def test_hiding_a_thread_unpins_it(moderator_client):
    thread = ThreadFactory(pinned=True)

    send_action(moderator_client, "hide", thread)

    assert not thread.pinned


def test_every_action_is_logged(moderator, moderator_client):
    thread = ThreadFactory()

    for pinned in [True, False]:
        set_pinned(moderator_client, thread, pinned=pinned)
    for action in ["dismiss", "hide", "mute"]:
        send_action(moderator_client, action, thread)

    records = ActionRecord.objects.filter(
        moderator=moderator, author=thread.author, target_id=thread.id
    )
    actions = [record.action for record in records.order_by("id")]
    assert actions == ["pin", "unpin", "dismiss", "hide", "mute"]


def test_admin_site_shows_the_log(moderator, moderator_client, admin_client):
    send_action(moderator_client, "hide", ThreadFactory())

    assert moderator.display_name in admin_client.get("/admin/moderation/actionrecord/").text
