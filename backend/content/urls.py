from django.urls import path

from content.views import ChapterFeedbackView, ContentView

urlpatterns = [
    path("content", ContentView.as_view()),
    path("content/feedback", ChapterFeedbackView.as_view()),
]
