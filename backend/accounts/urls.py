from django.urls import path

from accounts import views

urlpatterns = [
    path("auth/code", views.SendCodeView.as_view()),
    path("auth/verify", views.VerifyCodeView.as_view()),
    path("auth/password", views.PasswordSignInView.as_view()),
    path("auth/sign-out", views.SignOutView.as_view()),
    path("me", views.ProfileView.as_view()),
    path("me/password", views.PasswordView.as_view()),
    path("blocks", views.BlockListView.as_view()),
    path("blocks/<uuid:pk>", views.BlockView.as_view()),
]
