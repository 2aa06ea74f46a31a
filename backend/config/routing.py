"""Composition of the ASGI application from Django, the file servers and the sockets."""

from pathlib import Path
from typing import cast

from django.apps import apps
from django.conf import settings
from django.core.asgi import get_asgi_application
from starlette.middleware.cors import CORSMiddleware
from starlette.middleware.exceptions import ExceptionMiddleware
from starlette.routing import Mount, Router
from starlette.staticfiles import StaticFiles
from starlette.types import ASGIApp

from common.middleware import limit_body_size


def create_application() -> ASGIApp:
    # Starlette serves the files because Django ignores the Range header, which iOS audio needs.
    Path(settings.MEDIA_ROOT).mkdir(parents=True, exist_ok=True)
    media_files = StaticFiles(directory=settings.MEDIA_ROOT)
    static_files = StaticFiles(
        packages=[
            (app.name, "static")
            for app in apps.get_app_configs()
            if Path(app.path, "static").is_dir()
        ]
    )
    router = Router(
        routes=[
            Mount("/media", ExceptionMiddleware(media_files)),
            Mount("/static", ExceptionMiddleware(static_files)),
        ],
        default=limit_body_size(cast(ASGIApp, get_asgi_application())),
        redirect_slashes=False,
    )
    if settings.CORS_ORIGIN_PATTERN is None:
        return router
    return CORSMiddleware(
        router,
        allow_origin_regex=settings.CORS_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
    )
