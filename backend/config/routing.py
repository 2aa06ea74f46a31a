"""Composition of the ASGI application from Django, the file servers and the sockets."""

from pathlib import Path
from typing import cast

from channels.routing import ProtocolTypeRouter, URLRouter
from channels.security.websocket import AllowedHostsOriginValidator, WebsocketDenier
from django.apps import apps
from django.conf import settings
from django.core.asgi import get_asgi_application
from django.urls import path, re_path
from starlette.middleware.cors import CORSMiddleware
from starlette.middleware.exceptions import ExceptionMiddleware
from starlette.routing import Mount, Router
from starlette.staticfiles import StaticFiles
from starlette.types import ASGIApp

from chat.consumers import RoomConsumer
from common.middleware import limit_body_size


def create_django_application() -> ASGIApp:
    socket_routes = [
        path("rooms/<slug:room_id>/socket", RoomConsumer.as_asgi()),
        re_path("", WebsocketDenier.as_asgi()),
    ]
    return ProtocolTypeRouter(
        {
            "http": limit_body_size(cast(ASGIApp, get_asgi_application())),
            "websocket": AllowedHostsOriginValidator(URLRouter(socket_routes)),
        }
    )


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
        default=create_django_application(),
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
