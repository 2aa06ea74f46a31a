from django.urls import path

from chat import views

urlpatterns = [
    path("rooms", views.RoomListView.as_view()),
    path("rooms/<slug:pk>/messages", views.RoomMessageListView.as_view()),
    path("messages", views.MessageListView.as_view()),
    path("messages/<int:pk>", views.MessageView.as_view()),
]
