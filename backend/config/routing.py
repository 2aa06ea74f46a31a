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
from starlette.types import ASGIApp, Receive, Scope, Send

from chat.consumers import RoomConsumer
from common.middleware import RequestHandler, ignore_charset, limit_body_size, limit_response_time


def create_application() -> ASGIApp:
    protocols = {"http": create_http_application(), "websocket": create_socket_application()}
    router = Router(
        create_file_routes(), default=ProtocolTypeRouter(protocols), redirect_slashes=False
    )
    if settings.CORS_ORIGIN_PATTERN is None:
        return router
    return CORSMiddleware(
        router,
        allow_origin_regex=settings.CORS_ORIGIN_PATTERN,
        allow_methods=["*"],
        allow_headers=["*"],
    )


def create_file_routes() -> list[Mount]:
    """Starlette serves files because Django ignores the Range header, which iOS audio needs."""
    Path(settings.MEDIA_ROOT).mkdir(parents=True, exist_ok=True)
    static_files = StaticFiles(
        packages=[
            (app.name, "static")
            for app in apps.get_app_configs()
            if Path(app.path, "static").is_dir()
        ]
    )
    return [
        Mount("/media", ExceptionMiddleware(StaticFiles(directory=settings.MEDIA_ROOT))),
        Mount("/static", ExceptionMiddleware(static_files)),
    ]


def create_http_application() -> ASGIApp:
    django_application = cast(ASGIApp, get_asgi_application())
    admin_site = limit_body_size(django_application, settings.ADMIN_MAX_BODY_BYTES)
    api = limit_body_size(ignore_charset(django_application), settings.API_MAX_BODY_BYTES)
    api = limit_response_time(api, settings.API_TIMEOUT_S)

    async def route_request(scope: Scope, receive: Receive, send: Send) -> None:
        application = admin_site if scope["path"].startswith("/admin/") else api
        await application(scope, receive, send)

    return route_request


def create_socket_application() -> ASGIApp:
    routes = [
        path("rooms/<slug:room_id>/socket", cast(RequestHandler, RoomConsumer.as_asgi())),
        re_path("", cast(RequestHandler, WebsocketDenier.as_asgi())),
    ]
    return cast(ASGIApp, AllowedHostsOriginValidator(URLRouter(routes)))
