from django.contrib import admin
from django.urls import include, path

from common.views import HealthView

admin.site.site_header = "Leeward administration"
admin.site.site_title = "Leeward"
admin.site.site_url = None

urlpatterns = [
    path("health", HealthView.as_view()),
    path("", include("forum.urls")),
    path("", include("chat.urls")),
    path("", include("accounts.urls")),
    path("", include("moderation.urls")),
    path("", include("content.urls")),
    path("", include("pages.urls")),
    path("admin/", admin.site.urls),
]

handler400 = "common.error_handlers.handle_bad_request"
handler404 = "common.error_handlers.handle_not_found"
handler500 = "common.error_handlers.handle_server_error"
