from django.apps import apps

EDITOR_GROUP_NAME = "Editors"


def create_editor_group(**_signal_arguments: object) -> None:
    """Give the group every content permission. Permissions exist only after `migrate`."""
    group, _ = apps.get_model("auth", "Group").objects.get_or_create(name=EDITOR_GROUP_NAME)
    permissions = apps.get_model("auth", "Permission").objects
    group.permissions.add(*permissions.filter(content_type__app_label="content"))
