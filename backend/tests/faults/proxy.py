"""A TCP proxy on a loopback port that simulates outages of the service behind it."""

import asyncio
import socket
from contextlib import contextmanager, suppress
from enum import StrEnum, auto
from threading import Thread

from tests.deployment import LOOPBACK_HOST


class Fault(StrEnum):
    # A stopped service: open connections are closed and new ones are refused.
    REFUSE = auto()
    # A suspended service: connections are accepted, and no data is forwarded until it resumes.
    HANG = auto()


class Proxy:
    def __init__(self, loop, port, open_upstream):
        self.port = port
        self._loop = loop
        self._open_upstream = open_upstream
        self._server = None
        self._is_forwarding = asyncio.Event()
        self._connection_tasks = set()

    @contextmanager
    def inject_fault(self, fault):
        self.run_coroutine(self.stop() if fault is Fault.REFUSE else self.suspend())
        try:
            yield
        finally:
            self.run_coroutine(self.start())

    def run_coroutine(self, coroutine):
        asyncio.run_coroutine_threadsafe(coroutine, self._loop).result()

    async def start(self):
        self._is_forwarding.set()
        if self._server is None or not self._server.is_serving():
            self._server = await asyncio.start_server(
                self._handle_connection, LOOPBACK_HOST, self.port, reuse_port=True
            )

    async def suspend(self):
        self._is_forwarding.clear()

    async def stop(self):
        self._is_forwarding.clear()
        self._server.close()
        for task in self._connection_tasks:
            task.cancel()
        await asyncio.gather(*self._connection_tasks)
        self._connection_tasks.clear()

    async def _handle_connection(self, client_reader, client_writer):
        self._connection_tasks.add(asyncio.current_task())
        with suppress(asyncio.CancelledError, OSError):
            upstream_reader, upstream_writer = await self._open_upstream()
            await asyncio.gather(
                self._forward_data(client_reader, upstream_writer),
                self._forward_data(upstream_reader, client_writer),
                return_exceptions=True,
            )
        client_writer.close()

    async def _forward_data(self, reader, writer):
        try:
            while data := await reader.read(65536):
                await self._is_forwarding.wait()
                writer.write(data)
                await writer.drain()
        finally:
            writer.close()


@contextmanager
def run_proxy(open_upstream):
    """Yield a proxy to the streams that the coroutine function `open_upstream` returns."""
    # The bound socket reserves the port while the proxy does not listen.
    with socket.socket() as reservation:
        reservation.setsockopt(socket.SOL_SOCKET, socket.SO_REUSEPORT, 1)
        reservation.bind((LOOPBACK_HOST, 0))
        loop = asyncio.new_event_loop()
        thread = Thread(target=loop.run_forever, daemon=True)
        thread.start()
        proxy = Proxy(loop, reservation.getsockname()[1], open_upstream)
        proxy.run_coroutine(proxy.start())
        try:
            yield proxy
        finally:
            proxy.run_coroutine(proxy.stop())
            loop.call_soon_threadsafe(loop.stop)
            thread.join()
            loop.close()
