"""The processes of a deployment on loopback ports, for the fault tests and the benchmarks."""

import os
import signal
import socket
import string
import subprocess
import sys
import time
from collections.abc import Callable, Iterator
from contextlib import AbstractContextManager, contextmanager, suppress
from dataclasses import dataclass
from pathlib import Path
from typing import TypeVar

BACKEND_DIRECTORY = Path(__file__).resolve().parents[1]
LOOPBACK_HOST = "127.0.0.1"
WAIT_TIMEOUT_S = 120

PRODUCTION_ENVIRONMENT = {
    "SECRET_KEY": string.ascii_letters,
    "ALLOWED_HOSTS": LOOPBACK_HOST,
    "DATABASE_URL": "postgres:///unused",
    "REDIS_URL": "redis://127.0.0.1",
    "EMAIL_URL": "smtp://127.0.0.1",
    "DEFAULT_FROM_EMAIL": "leeward@example.org",
    "OPERATOR_NAME": "Test operator",
    "OPERATOR_EMAIL": "operator@example.org",
}

# As in docs/deployment.md, except that the start-up messages are logged.
UVICORN_OPTIONS = ["--ws-max-size=4096", "--ws-per-message-deflate=false", "--no-access-log"]

ResultT = TypeVar("ResultT")


def wait_until(get_result: Callable[[], ResultT | None]) -> ResultT:
    """Return the first truthy result of `get_result`."""
    deadline = time.monotonic() + WAIT_TIMEOUT_S
    while not (result := get_result()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{get_result.__qualname__} was falsy for {WAIT_TIMEOUT_S} s.")
        time.sleep(0.2)
    return result


def find_free_port() -> int:
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return int(listener.getsockname()[1])


@contextmanager
def run_process(
    command: list[str],
    *,
    log_path: Path,
    ready_text: str,
    ready_count: int = 1,
    environment: dict[str, str] | None = None,
) -> Iterator[None]:
    """Enter once `command` has logged `ready_text`. On exit, kill it and its child processes."""
    with log_path.open("w") as log:
        process = subprocess.Popen(
            command, cwd=BACKEND_DIRECTORY, env=environment, stdout=log, stderr=log, process_group=0
        )

    def is_ready() -> bool:
        if process.poll() is not None:
            raise RuntimeError(f"{command} exited:\n{log_path.read_text()}")
        return log_path.read_text().count(ready_text) >= ready_count

    try:
        wait_until(is_ready)
        yield
    finally:
        with suppress(ProcessLookupError):
            os.killpg(process.pid, signal.SIGKILL)
        process.wait()


@contextmanager
def run_redis(directory: Path, port: int) -> Iterator[None]:
    options = ["--bind", LOOPBACK_HOST, "--port", str(port), "--save", "", "--dir", str(directory)]
    with run_process(
        ["redis-server", *options],
        log_path=directory / "redis.log",
        ready_text="Ready to accept connections",
    ):
        yield


@dataclass(frozen=True)
class Deployment:
    directory: Path
    settings_module: str
    database_url: str
    redis_port: int
    smtp_port: int

    @property
    def environment(self) -> dict[str, str]:
        return {
            **os.environ,
            **PRODUCTION_ENVIRONMENT,
            "DJANGO_SETTINGS_MODULE": self.settings_module,
            "DATABASE_URL": self.database_url,
            "REDIS_URL": f"redis://{LOOPBACK_HOST}:{self.redis_port}/0",
            "EMAIL_URL": f"smtp://{LOOPBACK_HOST}:{self.smtp_port}",
            "MEDIA_ROOT": str(self.directory / "media"),
        }

    def run_management_command(self, *arguments: str) -> str:
        return subprocess.check_output(
            [sys.executable, "manage.py", *arguments],
            cwd=BACKEND_DIRECTORY,
            env=self.environment,
            text=True,
        )

    @contextmanager
    def run_uvicorn(self, *, worker_count: int = 1) -> Iterator[int]:
        """Yield the server's port."""
        port = find_free_port()
        options = [f"--host={LOOPBACK_HOST}", f"--port={port}", f"--workers={worker_count}"]
        command = [sys.executable, "-m", "uvicorn", "config.asgi:application"]
        with run_process(
            [*command, *options, *UVICORN_OPTIONS],
            log_path=self.directory / f"uvicorn-{port}.log",
            ready_text="Application startup complete",
            ready_count=worker_count,
            environment=self.environment,
        ):
            wait_until(lambda: is_listening(port))
            yield port

    def run_worker(self) -> AbstractContextManager[None]:
        return self._run_celery("worker", "--concurrency=1", ready_text=" ready.")

    def run_beat(self) -> AbstractContextManager[None]:
        schedule_option = f"--schedule={self.directory / 'schedule'}"
        return self._run_celery("beat", schedule_option, ready_text="Sending due task")

    def wait_for_log(self, process_name: str, text: str) -> None:
        wait_until(lambda: text in (self.directory / f"{process_name}.log").read_text())

    def _run_celery(
        self, subcommand: str, *options: str, ready_text: str
    ) -> AbstractContextManager[None]:
        return run_process(
            [sys.executable, "-m", "celery", "-A", "config", subcommand, "-l", "info", *options],
            log_path=self.directory / f"{subcommand}.log",
            ready_text=ready_text,
            environment=self.environment,
        )


def is_listening(port: int) -> bool:
    with socket.socket() as client:
        return client.connect_ex((LOOPBACK_HOST, port)) == 0
