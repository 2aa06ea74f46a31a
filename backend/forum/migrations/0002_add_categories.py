from django.apps.registry import Apps
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor

CATEGORIES = [
    {
        "id": "small-wins",
        "name_en": "Small wins",
        "description_en": "Something went a little better. Tell us about it.",
        "name_de": "Kleine Erfolge",
        "description_de": "Etwas lief ein bisschen besser? Erzähl davon.",
    },
    {
        "id": "hard-days",
        "name_en": "Hard days",
        "description_en": "For setbacks, and days when you just need to be heard.",
        "name_de": "Schwere Tage",
        "description_de": "Für Rückschläge und Tage, an denen du ein offenes Ohr brauchst.",
    },
    {
        "id": "questions",
        "name_en": "Questions",
        "description_en": "Ask people who know what panic feels like.",
        "name_de": "Fragen",
        "description_de": "Frag Menschen, die wissen, wie sich Panik anfühlt.",
    },
    {
        "id": "what-helps",
        "name_en": "What helps",
        "description_en": "Exercises, habits and experiences of therapy.",
        "name_de": "Was hilft",
        "description_de": "Übungen, Gewohnheiten und Erfahrungen mit Therapie.",
    },
    {
        "id": "family-and-friends",
        "name_en": "Family and friends",
        "description_en": "Talking about panic with the people close to you.",
        "name_de": "Familie und Freunde",
        "description_de": "Mit Menschen, die dir nahestehen, über Panik sprechen.",
    },
]


def add_categories(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    model = apps.get_model("forum", "Category")
    model.objects.bulk_create(
        [model(order=order, **values) for order, values in enumerate(CATEGORIES, start=1)],
        ignore_conflicts=True,
    )


class Migration(migrations.Migration):
    dependencies = [("forum", "0001_initial")]

    operations = [migrations.RunPython(add_categories, migrations.RunPython.noop)]
