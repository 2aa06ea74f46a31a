import pytest
from kombu.exceptions import OperationalError

from moderation.models import ActionRecord, Report
from moderation.tasks import hide_missed_threads, hide_reported_thread
from tests.api import build_target, get_error, report_post, send_in_parallel, sign_in
from tests.factories import MessageFactory, ReplyFactory, ThreadFactory, UserFactory

pytestmark = pytest.mark.django_db


def add_reports(post, count):
    reporters = UserFactory.create_batch(count)
    for reporter in reporters:
        assert report_post(post, reporter=reporter).status_code == 201
    return reporters


def get_status(post):
    post.refresh_from_db()
    return post.status


@pytest.fixture
def unavailable_broker(monkeypatch):
    def refuse_task(*args):
        raise OperationalError("Connection refused")

    monkeypatch.setattr(hide_reported_thread, "delay", refuse_task)


def test_acceptance_check_10_three_reports_remove_and_queue_a_thread(
    member_client, moderator_client
):
    """acceptance check 10: a fourth user sees the thread removed; the moderator's queue has it."""
    thread = ThreadFactory()

    add_reports(thread, 3)

    [item] = member_client.get("/threads").json()["items"]
    assert (item["id"], item["hidden"], item["title"]) == (thread.id, True, None)
    [entry] = moderator_client.get("/moderation/queue").json()["items"]
    assert (entry["targetId"], entry["title"], entry["reportCount"]) == (thread.id, thread.title, 3)


def test_two_reports_leave_a_thread_visible():
    thread = ThreadFactory()

    add_reports(thread, 2)
    hide_missed_threads()

    assert get_status(thread) == "visible"


def test_reports_count_once_per_user(member):
    thread = ThreadFactory()

    for reason in ["spam", "abuse", "harm"]:
        report_post(thread, reporter=member, reason=reason)

    assert (Report.objects.count(), get_status(thread)) == (1, "visible")


def test_reports_of_deleted_accounts_do_not_hide_a_thread():
    thread = ThreadFactory()

    for _ in range(3):
        [reporter] = add_reports(thread, 1)
        sign_in(reporter).delete("/me")

    assert get_status(thread) == "visible"


@pytest.mark.django_db(transaction=True)
def test_parallel_reports_hide_a_thread_once():
    thread = ThreadFactory()

    send_in_parallel(lambda user: report_post(thread, reporter=user), UserFactory.create_batch(6))

    assert (get_status(thread), ActionRecord.objects.count()) == ("auto_hidden", 1)


@pytest.mark.parametrize("post_factory", [ReplyFactory, MessageFactory])
def test_reports_of_other_post_types_hide_nothing(post_factory):
    post, thread_with_same_id = post_factory(id=10**9), ThreadFactory(id=10**9)

    add_reports(post, 3)
    hide_missed_threads()

    assert {get_status(post), get_status(thread_with_same_id)} == {"visible"}


@pytest.mark.usefixtures("unavailable_broker")
def test_periodic_task_hides_a_thread_missed_while_the_broker_was_down():
    thread = ThreadFactory()
    add_reports(thread, 3)
    assert get_status(thread) == "visible"

    hide_missed_threads()

    assert get_status(thread) == "auto_hidden"


def test_dismissed_reports_cannot_hide_the_thread_again(moderator_client):
    thread = ThreadFactory()
    reporters = add_reports(thread, 3)
    moderator_client.post("/moderation/dismiss", build_target(thread))

    for reporter in reporters:
        report_post(thread, reporter=reporter)
    add_reports(thread, 1)
    hide_reported_thread(thread.id)
    hide_missed_threads()

    assert get_status(thread) == "visible"


def test_three_new_reporters_hide_a_restored_thread(moderator_client):
    thread = ThreadFactory()
    add_reports(thread, 3)
    moderator_client.post("/moderation/dismiss", build_target(thread))

    add_reports(thread, 3)

    assert get_status(thread) == "auto_hidden"


@pytest.mark.parametrize("status", ["hidden", "deleted"])
def test_removed_post_cannot_be_reported(status):
    assert get_error(report_post(MessageFactory(status=status, body=""))) == (409, "post_removed")


def test_unknown_post_is_not_found():
    assert get_error(report_post(ThreadFactory.build(id=10**9))) == (404, "not_found")


def test_reporting_requires_a_complete_profile():
    response = report_post(ThreadFactory(), reporter=UserFactory(new=True))

    assert get_error(response) == (403, "profile_incomplete")


def test_user_can_make_twenty_reports_an_hour(member):
    messages = MessageFactory.create_batch(21)

    statuses = [report_post(message, reporter=member).status_code for message in messages]

    assert statuses == [201] * 20 + [429]
