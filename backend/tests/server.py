"""The real ASGI application on a loopback port, for what Django's test client cannot reach."""

import socket
import threading
from contextlib import contextmanager

import httpx
import uvicorn

from config.routing import create_application


def create_http_client(port):
    return httpx.Client(
        base_url=f"http://127.0.0.1:{port}",
        timeout=60,
        limits=httpx.Limits(max_keepalive_connections=0),
        trust_env=False,
    )


@contextmanager
def run_server():
    """Serve the application from a thread, and yield an HTTP client for it."""
    server = uvicorn.Server(uvicorn.Config(create_application(), log_config=None))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        port = listener.getsockname()[1]
        thread = threading.Thread(target=server.run, args=[[listener]])
        thread.start()
        try:
            with create_http_client(port) as client:
                yield client
        finally:
            server.should_exit = True
            thread.join()
