"""An SMTP server on a loopback port that records sign-in codes."""

import re
from collections.abc import Iterator
from contextlib import contextmanager
from email.message import Message

from aiosmtpd import handlers
from aiosmtpd.controller import Controller

from tests.deployment import LOOPBACK_HOST, WAIT_TIMEOUT_S, find_free_port


class Mailbox(handlers.Message):
    def __init__(self, port: int) -> None:
        super().__init__()
        self.port = port
        self.code_by_address: dict[str, str] = {}

    def handle_message(self, message: Message) -> None:
        [self.code_by_address[message["To"]]] = re.findall(r"\d{6}", str(message.get_payload()))


@contextmanager
def run_smtp_server() -> Iterator[Mailbox]:
    mailbox = Mailbox(find_free_port())
    controller = Controller(mailbox, LOOPBACK_HOST, mailbox.port, ready_timeout=WAIT_TIMEOUT_S)
    controller.start()
    try:
        yield mailbox
    finally:
        controller.stop()
