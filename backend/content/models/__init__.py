from content.models.base import Draft, OrderedDraft
from content.models.chapters import Chapter, ChapterFeedback, Illustration
from content.models.measures import Measure, MeasureStep
from content.models.meditations import Meditation, MeditationCue
from content.models.program import DailyTask, InteroceptiveExercise, ProgramWeek
from content.models.publications import MediaChecksum, Publication
from content.models.talk_downs import TalkDownScript, TalkDownStep

__all__ = [
    "Chapter",
    "ChapterFeedback",
    "DailyTask",
    "Draft",
    "Illustration",
    "InteroceptiveExercise",
    "Measure",
    "MeasureStep",
    "MediaChecksum",
    "Meditation",
    "MeditationCue",
    "OrderedDraft",
    "ProgramWeek",
    "Publication",
    "TalkDownScript",
    "TalkDownStep",
]
