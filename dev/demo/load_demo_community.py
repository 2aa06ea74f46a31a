"""Load the test logins and the demo community into a local development database.

Usage: poetry -C backend run python ../dev/demo/load_demo_community.py
"""

import os
import sys
from collections.abc import Mapping
from pathlib import Path

import django
from django.db import connection

BACKEND_DIRECTORY = Path(__file__).resolve().parents[2] / "backend"
DEVELOPMENT_SETTINGS = "config.settings.development"
LOCAL_HOSTS = {"", "localhost", "127.0.0.1", "::1"}


def is_database_local(parameters: Mapping[str, str], environment: Mapping[str, str]) -> bool:
    """Decide without connecting. libpq falls back to a PG variable for each missing parameter."""
    host, address, service = (
        parameters.get(name) or environment.get(f"PG{name.upper()}", "")
        for name in ["host", "hostaddr", "service"]
    )
    names = [*host.split(","), *address.split(",")]
    return not service and all(name in LOCAL_HOSTS or name.startswith("/") for name in names)


def main() -> None:
    if (
        os.environ.setdefault("DJANGO_SETTINGS_MODULE", DEVELOPMENT_SETTINGS)
        != DEVELOPMENT_SETTINGS
    ):
        sys.exit(f"Demo data requires DJANGO_SETTINGS_MODULE={DEVELOPMENT_SETTINGS}.")
    sys.path.insert(0, str(BACKEND_DIRECTORY))
    django.setup()
    if not is_database_local(connection.get_connection_params(), os.environ):
        sys.exit("Demo data requires a DATABASE_URL on the local machine.")

    from demo_records import create_demo_records

    create_demo_records()
    sys.stdout.write("The demo community is ready. Its logins are in dev/demo/logins.json.\n")


if __name__ == "__main__":
    main()
