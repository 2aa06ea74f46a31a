from django.core.management.base import BaseCommand, CommandError, CommandParser

from accounts.models import Role, User


class Command(BaseCommand):
    help = "Make an existing user a moderator, or a member again."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email")
        parser.add_argument("role", choices=Role.values)

    def handle(self, *args: str, **options: str) -> None:
        email = User.objects.normalize_email(options["email"])
        if not User.objects.filter(email=email).update(role=options["role"]):
            raise CommandError(f"No user has the address {email}. They must sign in once first.")
        self.stdout.write(f"{email} is now a {options['role']}.")
