import pytest
from django.contrib.auth.models import Group
from django.core.management import CommandError, call_command

from accounts.models import User
from tests.factories import UserFactory

pytestmark = pytest.mark.django_db

PASSWORD = "quiet harbour 42"
PASSWORD_FIELDS = {"usable_password": "true", "password1": PASSWORD, "password2": PASSWORD}


def log_in_to_admin(client, email, password=PASSWORD):
    client.post("/admin/login/", {"username": email, "password": password})
    return client.get("/admin/").status_code == 200


def test_set_role_opens_the_queue_to_an_existing_token(member, member_client):
    call_command("set_role", member.email.upper(), "moderator")

    assert member_client.get("/moderation/queue").status_code == 200


def test_set_role_closes_the_queue_to_an_existing_token(moderator, moderator_client):
    call_command("set_role", moderator.email, "member")

    assert moderator_client.get("/moderation/queue").status_code == 403


def test_set_role_names_an_unknown_address():
    with pytest.raises(CommandError, match=r"unknown@example\.org"):
        call_command("set_role", "unknown@example.org", "moderator")


def test_superuser_adds_a_moderator_with_staff_access(admin_client):
    group = Group.objects.create(name="Helpers")
    fields = {"email": "New@Example.org", "role": "moderator", "is_staff": "on", "groups": group.id}

    admin_client.post("/admin/accounts/user/add/", {**fields, **PASSWORD_FIELDS})

    user = User.objects.get(email="new@example.org")
    assert (user.role, user.is_staff, user.groups.get()) == ("moderator", True, group)


def test_password_change_in_the_admin_site_revokes_tokens(admin_client, member, member_client):
    admin_client.post(f"/admin/accounts/user/{member.id}/password/", PASSWORD_FIELDS)

    assert member_client.get("/me").status_code == 401


def test_staff_user_logs_in_to_the_admin_site(client):
    user = UserFactory(password=PASSWORD, is_staff=True)

    assert log_in_to_admin(client, user.email.upper())


def test_moderator_role_does_not_open_the_admin_site(client):
    user = UserFactory(password=PASSWORD, moderator=True)

    assert not log_in_to_admin(client, user.email)


def test_admin_login_is_rate_limited(client):
    user = UserFactory(password=PASSWORD, is_staff=True)
    for _ in range(10):
        log_in_to_admin(client, user.email, "wrong")

    assert not log_in_to_admin(client, user.email)
