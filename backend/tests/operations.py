"""One valid request for each operation of openapi.yaml."""

from dataclasses import dataclass

from tests.api import build_target, report_post
from tests.contract import load_openapi
from tests.factories import MessageFactory, ReplyFactory, ThreadFactory


@dataclass(frozen=True)
class Operation:
    method: str
    path_template: str
    definition: dict


OPERATIONS = {
    definition["operationId"]: Operation(method, path_template, definition)
    for path_template, definitions in load_openapi()["paths"].items()
    for method, definition in definitions.items()
}


def build_request(operation_id, *, author):
    """Create posts by `author`, and return the method, path and body of a request about them."""
    thread = ThreadFactory(author=author)
    message = MessageFactory(author=author)
    report_post(thread)
    id_by_collection = {
        "threads": thread.id,
        "replies": ReplyFactory(author=author, thread=thread).id,
        "messages": message.id,
        "rooms": message.room_id,
        "blocks": author.id,
    }
    target = build_target(thread)
    body_by_operation_id = {
        "sendChapterFeedback": {"chapterId": "unpublished", "locale": "en", "helpful": True},
        "sendCode": {"email": "new@example.com"},
        "verifyCode": {"email": "new@example.com", "code": "123456"},
        "signInWithPassword": {"email": "new@example.com", "password": "quiet harbour 42"},
        "updateProfile": {"displayName": "Robin"},
        "setPassword": {"password": "quiet harbour 42"},
        "createThread": {"categoryId": thread.category_id, "title": "A title", "body": "Hello"},
        "createReply": {"body": "Hello"},
        "createMessage": {"roomId": message.room_id, "body": "Hello"},
        "createReport": {**target, "reason": "spam"},
        "hidePost": target,
        "dismissReports": target,
        "muteAuthor": {**target, "days": 1},
        "pinThread": {"threadId": thread.id, "pinned": True},
    }
    operation = OPERATIONS[operation_id]
    collection = operation.path_template.split("/")[1]
    path = operation.path_template.format(id=id_by_collection.get(collection))
    return operation.method, path, body_by_operation_id.get(operation_id)
