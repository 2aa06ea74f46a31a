from typing import Any

from drf_spectacular.utils import OpenApiResponse

from common.errors import STATUS_BY_CODE, ErrorCode
from common.serializers import ApiErrorSerializer


def describe_errors(*codes: ErrorCode) -> dict[int, OpenApiResponse]:
    """Return the `responses` entries of `extend_schema` for `codes`, grouped by HTTP status."""
    return {
        status: OpenApiResponse(
            ApiErrorSerializer, ", ".join(code for code in codes if STATUS_BY_CODE[code] == status)
        )
        for status in sorted({STATUS_BY_CODE[code] for code in codes})
    }


def add_common_errors(result: dict[str, Any], **kwargs: object) -> dict[str, Any]:
    """Post-processing hook that documents the errors implied by each operation's shape."""
    content = {"application/json": {"schema": {"$ref": "#/components/schemas/ApiError"}}}
    for path_item in result["paths"].values():
        for operation in path_item.values():
            responses = operation["responses"]
            for code in list_common_errors(operation):
                response = responses.setdefault(str(STATUS_BY_CODE[code]), {"content": content})
                description = response.get("description")
                response["description"] = f"{description}, {code}" if description else code.value
            operation["responses"] = dict(sorted(responses.items()))
    return result


def list_common_errors(operation: dict[str, Any]) -> list[ErrorCode]:
    parameter_locations = {parameter["in"] for parameter in operation.get("parameters", [])}
    codes = [ErrorCode.SERVICE_UNAVAILABLE]
    if "requestBody" in operation or "query" in parameter_locations:
        codes.append(ErrorCode.INVALID_INPUT)
    if "requestBody" in operation:
        codes += [
            ErrorCode.MALFORMED_REQUEST,
            ErrorCode.BODY_TOO_LARGE,
            ErrorCode.UNSUPPORTED_MEDIA_TYPE,
        ]
    if any(operation.get("security", [])):
        codes.append(ErrorCode.NOT_AUTHENTICATED)
    if "path" in parameter_locations:
        codes.append(ErrorCode.NOT_FOUND)
    return codes
