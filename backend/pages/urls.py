from django.urls import path

from pages.views import render_page

urlpatterns = [
    path(page_name, render_page, {"page_name": page_name})
    for page_name in ["privacy", "guidelines", "delete-account"]
]
