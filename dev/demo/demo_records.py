"""Creates the contents of logins.json and community.json through the server's services."""

import json
from datetime import timedelta
from pathlib import Path
from typing import Any

from django.db import transaction
from django.utils import timezone

from accounts.models import User
from chat.services import create_message
from forum.models import Thread
from forum.services import create_reply, create_thread
from moderation.models import TARGET_TYPE_BY_MODEL
from moderation.services.reports import create_report
from posts.models import Post

DEMO_DIRECTORY = Path(__file__).parent

Entry = dict[str, Any]


@transaction.atomic
def create_demo_records() -> None:
    """Create missing logins. Posts are created only on the first run, so changes to them stay."""
    logins = json.loads((DEMO_DIRECTORY / "logins.json").read_bytes())
    is_first_run = not User.objects.filter(email__in=[login["email"] for login in logins]).exists()
    users = {login["key"]: get_or_create_user(login) for login in logins}
    if is_first_run:
        create_posts(users)
    # Muting comes last because the muted member is the author of some posts.
    for login in logins:
        if login["mutedDays"]:
            muted_until = timezone.now() + timedelta(days=login["mutedDays"])
            User.objects.filter(email=login["email"]).update(muted_until=muted_until)


def create_posts(users: dict[str, User]) -> None:
    community = json.loads((DEMO_DIRECTORY / "community.json").read_bytes())
    for entry in community["threads"]:
        create_thread_with_replies(entry, users)
    for entry in community["messages"]:
        message = create_message(
            author=users[entry["author"]], room_id=entry["roomId"], body=entry["body"]
        )
        apply_age_and_reports(message, entry, users)


def get_or_create_user(login: Entry) -> User:
    return User.objects.filter(email=login["email"]).first() or User.objects.create_user(
        login["email"],
        login["password"],
        display_name=login["displayName"],
        role=login["role"],
        guidelines_accepted_at=timezone.now(),
        is_staff=login["admin"],
        is_superuser=login["admin"],
    )


def create_thread_with_replies(entry: Entry, users: dict[str, User]) -> None:
    thread = create_thread(
        author=users[entry["author"]],
        category_id=entry["categoryId"],
        title=entry["title"],
        body=entry["body"],
    )
    apply_age_and_reports(thread, entry, users)
    last_reply_at = thread.created_at
    for reply_entry in entry["replies"]:
        reply = create_reply(
            author=users[reply_entry["author"]], thread_id=thread.id, body=reply_entry["body"]
        )
        apply_age_and_reports(reply, reply_entry, users)
        last_reply_at = reply.created_at
    Thread.objects.filter(id=thread.id).update(pinned=entry["pinned"], last_reply_at=last_reply_at)


def apply_age_and_reports(post: Post, entry: Entry, users: dict[str, User]) -> None:
    post.created_at = timezone.now() - timedelta(minutes=entry["minutesAgo"])
    post.save(update_fields=["created_at"])
    for report in entry["reports"]:
        create_report(
            reporter=users[report["reporter"]],
            target_type=TARGET_TYPE_BY_MODEL[type(post)],
            target_id=post.id,
            reason=report["reason"],
        )
