#!/usr/bin/env python
"""Run a management command, by default with the development settings."""

import os
import sys

import psycopg
from django.core.management import execute_from_command_line
from django.db import OperationalError


def main() -> None:
    os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings.development")
    try:
        execute_from_command_line(sys.argv)
    except (OperationalError, psycopg.OperationalError) as error:
        sys.exit(
            "Cannot use the database. Check that PostgreSQL is running and that DATABASE_URL "
            f"names it, for example postgres://user:password@localhost:5432/leeward.\n{error}"
        )


if __name__ == "__main__":
    main()
