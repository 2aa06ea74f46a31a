"""The socket's frames as OpenAPI components, so that the app generates their types too."""

from typing import Any


def describe_frame(frame_type: str, **properties: dict[str, Any]) -> dict[str, Any]:
    return {
        "type": "object",
        "properties": {"type": {"type": "string", "enum": [frame_type]}, **properties},
        "required": ["type", *properties],
    }


def add_socket_frames(result: dict[str, Any], **kwargs: object) -> dict[str, Any]:
    nullable_message = {"allOf": [{"$ref": "#/components/schemas/Message"}], "nullable": True}
    result["components"]["schemas"] |= {
        "SocketClientFrame": {
            "oneOf": [
                describe_frame("authenticate", token={"type": "string"}),
                describe_frame("ping"),
            ]
        },
        "SocketServerFrame": {
            "oneOf": [
                describe_frame("sync", sequence={"type": "integer"}),
                describe_frame("change", sequence={"type": "integer"}, message=nullable_message),
            ]
        },
    }
    return result
