"""Validation of replies against the committed openapi.yaml."""

import re
from functools import cache

import yaml
from django.conf import settings
from jsonschema import Draft202012Validator


@cache
def load_openapi():
    return convert_to_json_schema(yaml.safe_load((settings.BASE_DIR / "openapi.yaml").read_text()))


def convert_to_json_schema(node):
    """Translate `nullable`, and forbid undocumented keys so that a leaked field fails a test."""
    if isinstance(node, list):
        return [convert_to_json_schema(item) for item in node]
    if not isinstance(node, dict):
        return node
    schema = {key: convert_to_json_schema(value) for key, value in node.items()}
    if schema.get("type") == "object":
        schema.setdefault("additionalProperties", False)
    return {"anyOf": [schema, {"type": "null"}]} if schema.get("nullable") else schema


def validate_against_schema(value, schema):
    Draft202012Validator(
        {**schema, "components": load_openapi()["components"]},
        format_checker=Draft202012Validator.FORMAT_CHECKER,
    ).validate(value)


def find_operation(method, path):
    for template, operations in load_openapi()["paths"].items():
        if re.fullmatch(template.replace("{id}", "[^/]+"), path):
            return operations.get(method.lower())
    return None


def validate_response(method, path, response):
    operation = find_operation(method, path)
    if operation is None:
        validate_against_schema(response.json(), {"$ref": "#/components/schemas/ApiError"})
        return
    documented = operation["responses"].get(str(response.status_code))
    assert documented, f"Undocumented status {response.status_code}: {response.content}"
    if "content" in documented:
        validate_against_schema(
            response.json(), documented["content"]["application/json"]["schema"]
        )
    if response.status_code >= 400:
        assert response.json()["code"] in documented["description"], response.content
