from django.urls import path

from moderation import views

urlpatterns = [
    path("reports", views.ReportListView.as_view()),
    path("moderation/queue", views.QueueView.as_view()),
    path("moderation/hide", views.HideView.as_view()),
    path("moderation/dismiss", views.DismissView.as_view()),
    path("moderation/mute", views.MuteView.as_view()),
    path("moderation/pin", views.PinView.as_view()),
]
