from django.db import migrations

CREATE_TRIGGER = """
CREATE FUNCTION content_refuse_publication_update() RETURNS trigger AS $$
BEGIN
    RAISE integrity_constraint_violation USING MESSAGE = 'A publication is immutable.';
END
$$ LANGUAGE plpgsql;

CREATE TRIGGER content_publication_immutable
BEFORE UPDATE OF version, content, origin ON content_publication
FOR EACH ROW EXECUTE FUNCTION content_refuse_publication_update();
"""

DROP_TRIGGER = "DROP FUNCTION content_refuse_publication_update CASCADE;"


class Migration(migrations.Migration):
    dependencies = [("content", "0001_initial")]

    operations = [migrations.RunSQL(CREATE_TRIGGER, DROP_TRIGGER)]
