from django.apps.registry import Apps
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor

ROOMS = [
    {
        "id": "lounge",
        "name_en": "Lounge",
        "description_en": "Say hello and talk about anything.",
        "name_de": "Wohnzimmer",
        "description_de": "Sag Hallo und plaudere über alles Mögliche.",
    },
    {
        "id": "right-now",
        "name_en": "Right now",
        "description_en": "Company for an anxious moment. Not a crisis service.",
        "name_de": "Gerade jetzt",
        "description_de": "Gesellschaft, wenn die Angst da ist. Kein Krisendienst.",
    },
    {
        "id": "practising-together",
        "name_en": "Practising together",
        "description_en": "Share your next step and cheer each other on.",
        "name_de": "Gemeinsam üben",
        "description_de": "Teilt euren nächsten Schritt und macht euch Mut.",
    },
    {
        "id": "night-owls",
        "name_en": "Night owls",
        "description_en": "For when sleep won't come.",
        "name_de": "Nachteulen",
        "description_de": "Wenn der Schlaf nicht kommen will.",
    },
]


def add_rooms(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    model = apps.get_model("chat", "Room")
    model.objects.bulk_create(
        [model(order=order, **values) for order, values in enumerate(ROOMS, start=1)],
        ignore_conflicts=True,
    )


class Migration(migrations.Migration):
    dependencies = [("chat", "0001_initial")]

    operations = [migrations.RunPython(add_rooms, migrations.RunPython.noop)]
