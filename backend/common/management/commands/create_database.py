import psycopg
from django.core.management.base import BaseCommand, CommandError
from django.db import connection
from psycopg import sql


class Command(BaseCommand):
    help = "Create the database that DATABASE_URL names, unless it exists."
    requires_system_checks = []

    def handle(self, *args: str, **options: object) -> None:
        name = connection.settings_dict["NAME"]
        parameters = {**connection.get_connection_params(), "dbname": "postgres"}
        with psycopg.connect(**parameters, autocommit=True) as server:
            if server.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).fetchone():
                return
            try:
                server.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
            except psycopg.errors.InsufficientPrivilege as error:
                raise CommandError(
                    f'The role in DATABASE_URL needs CREATEDB to create the database "{name}".'
                ) from error
        self.stdout.write(f'Created the database "{name}".')
