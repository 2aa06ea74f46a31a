from django.urls import path

from forum import views

urlpatterns = [
    path("categories", views.CategoryListView.as_view()),
    path("threads", views.ThreadListView.as_view()),
    path("threads/<int:pk>", views.ThreadView.as_view()),
    path("threads/<int:pk>/replies", views.ReplyListView.as_view()),
    path("replies/<int:pk>", views.ReplyView.as_view()),
]
