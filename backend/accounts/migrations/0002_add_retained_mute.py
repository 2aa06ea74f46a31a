from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("accounts", "0001_initial")]

    operations = [
        migrations.CreateModel(
            name="RetainedMute",
            fields=[
                ("email_hash", models.CharField(max_length=64, primary_key=True, serialize=False)),
                ("muted_until", models.DateTimeField()),
            ],
        ),
    ]
