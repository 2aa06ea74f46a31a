from django.db import models


class Locale(models.TextChoices):
    EN = "en", "English"
    DE = "de", "Deutsch"
