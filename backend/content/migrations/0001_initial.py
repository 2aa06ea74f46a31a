import django.core.validators
import django.db.models.deletion
from django.conf import settings
from django.db import migrations, models

import content.markdown
import content.media
import content.validators


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.CreateModel(
            name="Illustration",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                (
                    "image",
                    models.FileField(
                        max_length=150,
                        unique=True,
                        upload_to=content.media.generate_image_name,
                        validators=[content.media.validate_image],
                    ),
                ),
            ],
            options={
                "ordering": ["-id"],
            },
        ),
        migrations.CreateModel(
            name="MediaChecksum",
            fields=[
                (
                    "storage_name",
                    models.CharField(max_length=150, primary_key=True, serialize=False),
                ),
                ("sha256", models.CharField(max_length=64)),
            ],
            options={
                "default_permissions": (),
            },
        ),
        migrations.CreateModel(
            name="Chapter",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                (
                    "locale",
                    models.CharField(
                        choices=[("en", "English"), ("de", "Deutsch")],
                        max_length=5,
                        verbose_name="language",
                    ),
                ),
                ("title", models.CharField(max_length=120)),
                (
                    "slug",
                    models.CharField(
                        help_text="The same in both languages. The app stores progress and favourites under it.",
                        max_length=60,
                        validators=[
                            django.core.validators.RegexValidator(
                                "\\A[a-z0-9]+(-[a-z0-9]+)*\\Z",
                                "Use lower-case letters and digits joined by hyphens, as in five-senses.",
                            )
                        ],
                        verbose_name="ID",
                    ),
                ),
                (
                    "position",
                    models.PositiveSmallIntegerField(help_text="Lower numbers come first."),
                ),
                (
                    "group",
                    models.CharField(
                        choices=[
                            ("causes", "Why it happens"),
                            ("prevention", "Prevention"),
                            ("attack", "During an attack"),
                        ],
                        max_length=20,
                    ),
                ),
                ("summary", models.TextField(help_text="One sentence.", max_length=1500)),
                (
                    "icon",
                    models.CharField(
                        choices=[
                            ("activity", "Activity"),
                            ("anchor", "Anchor"),
                            ("bell-ring", "Bell Ring"),
                            ("book-open", "Book Open"),
                            ("brain", "Brain"),
                            ("cloud", "Cloud"),
                            ("coffee", "Coffee"),
                            ("compass", "Compass"),
                            ("droplets", "Droplets"),
                            ("ear", "Ear"),
                            ("eye", "Eye"),
                            ("feather", "Feather"),
                            ("flower", "Flower"),
                            ("footprints", "Footprints"),
                            ("hand", "Hand"),
                            ("hand-heart", "Hand Heart"),
                            ("heart-pulse", "Heart Pulse"),
                            ("leaf", "Leaf"),
                            ("message-circle", "Message Circle"),
                            ("moon", "Moon"),
                            ("mountain", "Mountain"),
                            ("notebook-pen", "Notebook Pen"),
                            ("refresh-cw", "Circular Arrows"),
                            ("route", "Route"),
                            ("sprout", "Sprout"),
                            ("stethoscope", "Stethoscope"),
                            ("sunrise", "Sunrise"),
                            ("tag", "Tag"),
                            ("timer", "Timer"),
                            ("users", "Users"),
                            ("waves", "Waves"),
                            ("wind", "Wind"),
                        ],
                        max_length=30,
                    ),
                ),
                (
                    "body",
                    models.TextField(
                        help_text="Markdown: ## Heading, **bold**, *italics*, - list item, &gt; quote. For a picture, paste its line from Illustrations.",
                        max_length=20000,
                        validators=[content.markdown.validate_markdown],
                    ),
                ),
                (
                    "activity_kind",
                    models.CharField(
                        choices=[
                            ("read", "Read a chapter"),
                            ("practise", "Practise a measure"),
                            ("meditate", "Listen to a meditation"),
                            ("talkdown", "Play a talk-down"),
                            ("interoceptive", "Do a sensation exercise"),
                            ("breathe", "Do a breathing session"),
                            ("diary", "Write a diary entry"),
                            ("review", "Review an episode"),
                            ("hierarchy", "Add a situation to the fear ladder"),
                            ("exposure", "Finish an attempt on the fear ladder"),
                        ],
                        max_length=20,
                        verbose_name="activity",
                    ),
                ),
                ("ref_id", models.CharField(blank=True, max_length=60, verbose_name="opens")),
                ("activity_title", models.CharField(max_length=120, verbose_name="button text")),
                ("sources", models.TextField(blank=True, help_text="One source per line.")),
            ],
            options={
                "ordering": ["position", "slug", "-locale"],
                "abstract": False,
                "constraints": [
                    models.UniqueConstraint(
                        fields=("locale", "slug"), name="content_chapter_unique_id"
                    )
                ],
            },
        ),
        migrations.CreateModel(
            name="ChapterFeedback",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("chapter_slug", models.CharField(max_length=60, verbose_name="chapter")),
                (
                    "locale",
                    models.CharField(
                        choices=[("en", "English"), ("de", "Deutsch")],
                        max_length=5,
                        verbose_name="language",
                    ),
                ),
                ("helpful", models.BooleanField()),
                ("comment", models.TextField(blank=True)),
                ("received_on", models.DateField(auto_now_add=True)),
            ],
            options={
                "verbose_name": "reader feedback",
                "verbose_name_plural": "reader feedback",
                "ordering": ["-id"],
                "default_permissions": ["delete", "view"],
                "indexes": [
                    models.Index(
                        fields=["chapter_slug", "locale", "helpful"],
                        name="content_feedback_by_chapter",
                    )
                ],
            },
        ),
        migrations.CreateModel(
            name="DailyTask",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                (
                    "locale",
                    models.CharField(
                        choices=[("en", "English"), ("de", "Deutsch")],
                        max_length=5,
                        verbose_name="language",
                    ),
                ),
                ("title", models.CharField(max_length=120)),
                (
                    "slug",
                    models.CharField(
                        help_text="The same in both languages. The app stores progress and favourites under it.",
                        max_length=60,
                        validators=[
                            django.core.validators.RegexValidator(
                                "\\A[a-z0-9]+(-[a-z0-9]+)*\\Z",
                                "Use lower-case letters and digits joined by hyphens, as in five-senses.",
                            )
                        ],
                        verbose_name="ID",
                    ),
                ),
                (
                    "position",
                    models.PositiveSmallIntegerField(help_text="Lower numbers come first."),
                ),
                ("hint", models.TextField(max_length=1500)),
                (
                    "kind",
                    models.CharField(
                        choices=[
                            ("read", "Read a chapter"),
                            ("practise", "Practise a measure"),
                            ("meditate", "Listen to a meditation"),
                            ("talkdown", "Play a talk-down"),
                            ("interoceptive", "Do a sensation exercise"),
                            ("breathe", "Do a breathing session"),
                            ("diary", "Write a diary entry"),
                            ("review", "Review an episode"),
                            ("hierarchy", "Add a situation to the fear ladder"),
                            ("exposure", "Finish an attempt on the fear ladder"),
                        ],
                        max_length=20,
                        validators=[content.validators.validate_task_kind],
                        verbose_name="activity",
                    ),
                ),
                ("ref_id", models.CharField(blank=True, max_length=60, verbose_name="opens")),
                (
                    "program_week",
                    models.PositiveSmallIntegerField(
                        blank=True,
                        choices=[
                            (1, "Week 1"),
                            (2, "Week 2"),
                            (3, "Week 3"),
                            (4, "Week 4"),
                            (5, "Week 5"),
                            (6, "Week 6"),
                        ],
                        help_text="Leave empty for a task outside the programme.",
                        null=True,
                        verbose_name="programme week",
                    ),
                ),
            ],
            options={
                "ordering": ["position", "slug", "-locale"],
                "abstract": False,
                "constraints": [
                    models.UniqueConstraint(
                        fields=("locale", "slug"), name="content_dailytask_unique_id"
                    )
                ],
            },
        ),
        migrations.CreateModel(
            name="InteroceptiveExercise",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                (
                    "locale",
                    models.CharField(
                        choices=[("en", "English"), ("de", "Deutsch")],
                        max_length=5,
                        verbose_name="language",
                    ),
                ),
                ("title", models.CharField(max_length=120)),
                (
                    "slug",
                    models.CharField(
                        help_text="The same in both languages. The app stores progress and favourites under it.",
                        max_length=60,
                        validators=[
                            django.core.validators.RegexValidator(
                                "\\A[a-z0-9]+(-[a-z0-9]+)*\\Z",
                                "Use lower-case letters and digits joined by hyphens, as in five-senses.",
                            )
                        ],
                        verbose_name="ID",
                    ),
                ),
                (
                    "position",
                    models.PositiveSmallIntegerField(help_text="Lower numbers come first."),
                ),
                (
                    "icon",
                    models.CharField(
                        choices=[
                            ("activity", "Activity"),
                            ("anchor", "Anchor"),
                            ("bell-ring", "Bell Ring"),
                            ("book-open", "Book Open"),
                            ("brain", "Brain"),
                            ("cloud", "Cloud"),
                            ("coffee", "Coffee"),
                            ("compass", "Compass"),
                            ("droplets", "Droplets"),
                            ("ear", "Ear"),
                            ("eye", "Eye"),
                            ("feather", "Feather"),
                            ("flower", "Flower"),
                            ("footprints", "Footprints"),
                            ("hand", "Hand"),
                            ("hand-heart", "Hand Heart"),
                            ("heart-pulse", "Heart Pulse"),
                            ("leaf", "Leaf"),
                            ("message-circle", "Message Circle"),
                            ("moon", "Moon"),
                            ("mountain", "Mountain"),
                            ("notebook-pen", "Notebook Pen"),
                            ("refresh-cw", "Circular Arrows"),
                            ("route", "Route"),
                            ("sprout", "Sprout"),
                            ("stethoscope", "Stethoscope"),
                            ("sunrise", "Sunrise"),
                            ("tag", "Tag"),
                            ("timer", "Timer"),
                            ("users", "Users"),
                            ("waves", "Waves"),
                            ("wind", "Wind"),
                        ],
                        max_length=30,
                    ),
                ),
                (
                    "sensations",
                    models.TextField(help_text="What the exercise brings on.", max_length=1500),
                ),
                ("instructions", models.TextField(help_text="One instruction per line.")),
                (
                    "duration_seconds",
                    models.PositiveSmallIntegerField(
                        validators=[
                            django.core.validators.MinValueValidator(1),
                            django.core.validators.MaxValueValidator(600),
                        ],
                        verbose_name="length (s)",
                    ),
                ),
                ("caution", models.TextField(blank=True, max_length=1500)),
            ],
            options={
                "verbose_name": "sensation exercise",
                "ordering": ["position", "slug", "-locale"],
                "abstract": False,
                "constraints": [
                    models.UniqueConstraint(
                        fields=("locale", "slug"), name="content_interoceptiveexercise_unique_id"
                    )
                ],
            },
        ),
        migrations.CreateModel(
            name="Measure",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                (
                    "locale",
                    models.CharField(
                        choices=[("en", "English"), ("de", "Deutsch")],
                        max_length=5,
                        verbose_name="language",
                    ),
                ),
                ("title", models.CharField(max_length=120)),
                (
                    "slug",
                    models.CharField(
                        help_text="The same in both languages. The app stores progress and favourites under it.",
                        max_length=60,
                        validators=[
                            django.core.validators.RegexValidator(
                                "\\A[a-z0-9]+(-[a-z0-9]+)*\\Z",
                                "Use lower-case letters and digits joined by hyphens, as in five-senses.",
                            )
                        ],
                        verbose_name="ID",
                    ),
                ),
                (
                    "position",
                    models.PositiveSmallIntegerField(help_text="Lower numbers come first."),
                ),
                ("summary", models.TextField(max_length=1500)),
                (
                    "icon",
                    models.CharField(
                        choices=[
                            ("activity", "Activity"),
                            ("anchor", "Anchor"),
                            ("bell-ring", "Bell Ring"),
                            ("book-open", "Book Open"),
                            ("brain", "Brain"),
                            ("cloud", "Cloud"),
                            ("coffee", "Coffee"),
                            ("compass", "Compass"),
                            ("droplets", "Droplets"),
                            ("ear", "Ear"),
                            ("eye", "Eye"),
                            ("feather", "Feather"),
                            ("flower", "Flower"),
                            ("footprints", "Footprints"),
                            ("hand", "Hand"),
                            ("hand-heart", "Hand Heart"),
                            ("heart-pulse", "Heart Pulse"),
                            ("leaf", "Leaf"),
                            ("message-circle", "Message Circle"),
                            ("moon", "Moon"),
                            ("mountain", "Mountain"),
                            ("notebook-pen", "Notebook Pen"),
                            ("refresh-cw", "Circular Arrows"),
                            ("route", "Route"),
                            ("sprout", "Sprout"),
                            ("stethoscope", "Stethoscope"),
                            ("sunrise", "Sunrise"),
                            ("tag", "Tag"),
                            ("timer", "Timer"),
                            ("users", "Users"),
                            ("waves", "Waves"),
                            ("wind", "Wind"),
                        ],
                        max_length=30,
                    ),
                ),
                (
                    "practice_advice",
                    models.TextField(max_length=1500, verbose_name="how to practise"),
                ),
                ("caution", models.TextField(blank=True, max_length=1500)),
            ],
            options={
                "ordering": ["position", "slug", "-locale"],
                "abstract": False,
                "constraints": [
                    models.UniqueConstraint(
                        fields=("locale", "slug"), name="content_measure_unique_id"
                    )
                ],
            },
        ),
        migrations.CreateModel(
            name="MeasureStep",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("position", models.PositiveSmallIntegerField()),
                ("text", models.TextField(max_length=1500)),
                (
                    "seconds",
                    models.PositiveSmallIntegerField(
                        validators=[
                            django.core.validators.MinValueValidator(1),
                            django.core.validators.MaxValueValidator(600),
                        ]
                    ),
                ),
                (
                    "measure",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="steps",
                        to="content.measure",
                    ),
                ),
            ],
            options={
                "verbose_name": "step",
                "ordering": ["position", "id"],
            },
        ),
        migrations.CreateModel(
            name="Meditation",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                (
                    "locale",
                    models.CharField(
                        choices=[("en", "English"), ("de", "Deutsch")],
                        max_length=5,
                        verbose_name="language",
                    ),
                ),
                ("title", models.CharField(max_length=120)),
                (
                    "slug",
                    models.CharField(
                        help_text="The same in both languages. The app stores progress and favourites under it.",
                        max_length=60,
                        validators=[
                            django.core.validators.RegexValidator(
                                "\\A[a-z0-9]+(-[a-z0-9]+)*\\Z",
                                "Use lower-case letters and digits joined by hyphens, as in five-senses.",
                            )
                        ],
                        verbose_name="ID",
                    ),
                ),
                (
                    "position",
                    models.PositiveSmallIntegerField(help_text="Lower numbers come first."),
                ),
                ("summary", models.TextField(max_length=1500)),
                (
                    "palette",
                    models.CharField(
                        choices=[
                            ("dusk", "Dusk"),
                            ("dawn", "Dawn"),
                            ("night", "Night"),
                            ("sea", "Sea"),
                            ("forest", "Forest"),
                            ("mist", "Mist"),
                            ("ember", "Ember"),
                            ("meadow", "Meadow"),
                        ],
                        max_length=20,
                        verbose_name="colours",
                    ),
                ),
                (
                    "audio",
                    models.FileField(
                        max_length=150,
                        upload_to=content.media.generate_audio_name,
                        validators=[content.media.validate_audio],
                    ),
                ),
                (
                    "duration_seconds",
                    models.PositiveIntegerField(editable=False, verbose_name="length (s)"),
                ),
                (
                    "narrated",
                    models.BooleanField(
                        default=False,
                        help_text="Tick this if the audio contains the spoken words; the cues are then captions. Otherwise the phone's voice speaks the cues over the audio.",
                    ),
                ),
                (
                    "narrator",
                    models.CharField(
                        help_text="Tells listeners whose voice they will hear.", max_length=120
                    ),
                ),
            ],
            options={
                "ordering": ["position", "slug", "-locale"],
                "abstract": False,
                "constraints": [
                    models.UniqueConstraint(
                        fields=("locale", "slug"), name="content_meditation_unique_id"
                    )
                ],
            },
        ),
        migrations.CreateModel(
            name="MeditationCue",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("start_seconds", models.PositiveIntegerField(verbose_name="start (s)")),
                ("text", models.TextField(max_length=1500)),
                (
                    "meditation",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="cues",
                        to="content.meditation",
                    ),
                ),
            ],
            options={
                "verbose_name": "cue",
                "ordering": ["start_seconds", "id"],
            },
        ),
        migrations.CreateModel(
            name="ProgramWeek",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                (
                    "locale",
                    models.CharField(
                        choices=[("en", "English"), ("de", "Deutsch")],
                        max_length=5,
                        verbose_name="language",
                    ),
                ),
                ("title", models.CharField(max_length=120)),
                (
                    "number",
                    models.PositiveSmallIntegerField(
                        choices=[
                            (1, "Week 1"),
                            (2, "Week 2"),
                            (3, "Week 3"),
                            (4, "Week 4"),
                            (5, "Week 5"),
                            (6, "Week 6"),
                        ],
                        verbose_name="week",
                    ),
                ),
                ("summary", models.TextField(max_length=1500)),
            ],
            options={
                "verbose_name": "programme week",
                "ordering": ["number", "-locale"],
                "constraints": [
                    models.UniqueConstraint(
                        fields=("locale", "number"), name="content_programweek_unique_number"
                    )
                ],
            },
        ),
        migrations.CreateModel(
            name="Publication",
            fields=[
                ("version", models.BigIntegerField(primary_key=True, serialize=False)),
                ("content", models.JSONField()),
                (
                    "origin",
                    models.CharField(
                        choices=[("editor", "Editor"), ("import", "App release")], max_length=10
                    ),
                ),
                (
                    "published_by",
                    models.ForeignKey(
                        blank=True,
                        null=True,
                        on_delete=django.db.models.deletion.SET_NULL,
                        related_name="+",
                        to=settings.AUTH_USER_MODEL,
                    ),
                ),
            ],
            options={
                "ordering": ["-version"],
                "default_permissions": ["add", "view"],
            },
        ),
        migrations.CreateModel(
            name="TalkDownScript",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                (
                    "locale",
                    models.CharField(
                        choices=[("en", "English"), ("de", "Deutsch")],
                        max_length=5,
                        verbose_name="language",
                    ),
                ),
                ("title", models.CharField(max_length=120)),
                (
                    "slug",
                    models.CharField(
                        help_text="The same in both languages. The app stores progress and favourites under it.",
                        max_length=60,
                        validators=[
                            django.core.validators.RegexValidator(
                                "\\A[a-z0-9]+(-[a-z0-9]+)*\\Z",
                                "Use lower-case letters and digits joined by hyphens, as in five-senses.",
                            )
                        ],
                        verbose_name="ID",
                    ),
                ),
                (
                    "position",
                    models.PositiveSmallIntegerField(help_text="Lower numbers come first."),
                ),
                ("summary", models.TextField(max_length=1500)),
            ],
            options={
                "verbose_name": "talk-down",
                "ordering": ["position", "slug", "-locale"],
                "abstract": False,
                "constraints": [
                    models.UniqueConstraint(
                        fields=("locale", "slug"), name="content_talkdownscript_unique_id"
                    )
                ],
            },
        ),
        migrations.CreateModel(
            name="TalkDownStep",
            fields=[
                (
                    "id",
                    models.BigAutoField(
                        auto_created=True, primary_key=True, serialize=False, verbose_name="ID"
                    ),
                ),
                ("position", models.PositiveSmallIntegerField()),
                ("text", models.TextField(max_length=1500)),
                (
                    "pause_seconds",
                    models.PositiveSmallIntegerField(
                        validators=[django.core.validators.MaxValueValidator(120)],
                        verbose_name="pause (s)",
                    ),
                ),
                (
                    "audio",
                    models.FileField(
                        blank=True,
                        max_length=150,
                        upload_to=content.media.generate_audio_name,
                        validators=[content.media.validate_audio],
                        verbose_name="recording",
                    ),
                ),
                (
                    "script",
                    models.ForeignKey(
                        on_delete=django.db.models.deletion.CASCADE,
                        related_name="steps",
                        to="content.talkdownscript",
                    ),
                ),
            ],
            options={
                "verbose_name": "step",
                "ordering": ["position", "id"],
            },
        ),
    ]
