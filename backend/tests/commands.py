import subprocess
import sys

from django.conf import settings


def run_management_command(arguments, **environment):
    """Run manage.py in a new process that has only the variables in `environment`."""
    return subprocess.run(
        [sys.executable, settings.BASE_DIR / "manage.py", *arguments],
        env=environment,
        capture_output=True,
        text=True,
        check=False,
    )
