"""The status that each kind of caller gets from each operation."""

import pytest

from tests.api import ContractClient, sign_in
from tests.factories import UserFactory
from tests.operations import OPERATIONS, build_request

pytestmark = pytest.mark.django_db

CALLERS = ["visitor", "member", "muted member", "author", "moderator"]

# A 400 shows that the caller reached validation: the code or password is wrong.
STATUSES_BY_OPERATION_ID = {
    "getHealth": [200, 200, 200, 200, 200],
    "getContent": [204, 204, 204, 204, 204],
    "sendChapterFeedback": [204, 204, 204, 204, 204],
    "listCategories": [200, 200, 200, 200, 200],
    "listRooms": [200, 200, 200, 200, 200],
    "sendCode": [204, 204, 204, 204, 204],
    "verifyCode": [400, 400, 400, 400, 400],
    "signInWithPassword": [400, 400, 400, 400, 400],
    "signOut": [401, 204, 204, 204, 204],
    "getProfile": [401, 200, 200, 200, 200],
    "updateProfile": [401, 200, 200, 200, 200],
    "setPassword": [401, 204, 204, 204, 204],
    "deleteAccount": [401, 204, 204, 204, 204],
    "listBlockedUsers": [401, 200, 200, 200, 200],
    "blockUser": [401, 204, 204, 403, 204],
    "unblockUser": [401, 204, 204, 204, 204],
    "listThreads": [401, 200, 200, 200, 200],
    "getThread": [401, 200, 200, 200, 200],
    "createThread": [401, 201, 403, 201, 201],
    "deleteThread": [401, 403, 403, 204, 403],
    "listReplies": [401, 200, 200, 200, 200],
    "createReply": [401, 201, 403, 201, 201],
    "deleteReply": [401, 403, 403, 204, 403],
    "listMessages": [401, 200, 200, 200, 200],
    "createMessage": [401, 201, 403, 201, 201],
    "deleteMessage": [401, 403, 403, 204, 403],
    "createReport": [401, 201, 201, 403, 201],
    "listQueue": [401, 403, 403, 403, 200],
    "hidePost": [401, 403, 403, 403, 204],
    "dismissReports": [401, 403, 403, 403, 204],
    "muteAuthor": [401, 403, 403, 403, 200],
    "pinThread": [401, 403, 403, 403, 204],
}


def send_request_as(caller, operation_id):
    user = UserFactory(
        email="caller@example.com", muted=caller == "muted member", moderator=caller == "moderator"
    )
    author = user if caller == "author" else UserFactory()
    method, path, body = build_request(operation_id, author=author)
    client = ContractClient() if caller == "visitor" else sign_in(user)
    return getattr(client, method)(f"{path}?locale=en", body)


@pytest.mark.parametrize("caller", CALLERS)
@pytest.mark.parametrize("operation_id", OPERATIONS)
def test_caller_gets_the_expected_status(operation_id, caller):
    expected_status = STATUSES_BY_OPERATION_ID[operation_id][CALLERS.index(caller)]

    assert send_request_as(caller, operation_id).status_code == expected_status


@pytest.mark.parametrize("operation_id", OPERATIONS)
def test_reply_shows_no_address_of_another_user(operation_id):
    assert b"@example.org" not in send_request_as("moderator", operation_id).content
