from django.db import models


class ChapterGroup(models.TextChoices):
    CAUSES = "causes", "Why it happens"
    PREVENTION = "prevention", "Prevention"
    ATTACK = "attack", "During an attack"


class ActivityKind(models.TextChoices):
    READ = "read", "Read a chapter"
    PRACTISE = "practise", "Practise a measure"
    MEDITATE = "meditate", "Listen to a meditation"
    TALK_DOWN = "talkdown", "Play a talk-down"
    INTEROCEPTIVE = "interoceptive", "Do a sensation exercise"
    BREATHE = "breathe", "Do a breathing session"
    DIARY = "diary", "Write a diary entry"
    REVIEW = "review", "Review an episode"
    HIERARCHY = "hierarchy", "Add a situation to the fear ladder"
    EXPOSURE = "exposure", "Finish an attempt on the fear ladder"


class ContentIcon(models.TextChoices):
    """The Lucide icons that the app bundles."""

    ACTIVITY = "activity"
    ANCHOR = "anchor"
    BELL_RING = "bell-ring"
    BOOK_OPEN = "book-open"
    BRAIN = "brain"
    CLOUD = "cloud"
    COFFEE = "coffee"
    COMPASS = "compass"
    DROPLETS = "droplets"
    EAR = "ear"
    EYE = "eye"
    FEATHER = "feather"
    FLOWER = "flower"
    FOOTPRINTS = "footprints"
    HAND = "hand"
    HAND_HEART = "hand-heart"
    HEART_PULSE = "heart-pulse"
    LEAF = "leaf"
    MESSAGE_CIRCLE = "message-circle"
    MOON = "moon"
    MOUNTAIN = "mountain"
    NOTEBOOK_PEN = "notebook-pen"
    REFRESH_CW = "refresh-cw", "Circular Arrows"
    ROUTE = "route"
    SPROUT = "sprout"
    STETHOSCOPE = "stethoscope"
    SUNRISE = "sunrise"
    TAG = "tag"
    TIMER = "timer"
    USERS = "users"
    WAVES = "waves"
    WIND = "wind"


class MeditationPalette(models.TextChoices):
    DUSK = "dusk"
    DAWN = "dawn"
    NIGHT = "night"
    SEA = "sea"
    FOREST = "forest"
    MIST = "mist"
    EMBER = "ember"
    MEADOW = "meadow"
