import subprocess
import sys
import tomllib
from importlib.metadata import packages_distributions

from django.conf import settings
from packaging.utils import canonicalize_name

from tests.deployment import PRODUCTION_ENVIRONMENT

# Importing a module whose entry in sys.modules is None fails as if it were not installed.
IMPORT_SCRIPT = """
import sys
sys.modules.update(dict.fromkeys({module_names}))
import celery.apps.beat, celery.apps.worker, channels_redis.pubsub, kombu.transport.redis, uvicorn
import config.asgi, config.urls
"""


def list_development_modules():
    lock = tomllib.loads((settings.BASE_DIR / "poetry.lock").read_text())
    package_names = {package["name"] for package in lock["package"] if package["groups"] == ["dev"]}
    return [
        module_name
        for module_name, distribution_names in packages_distributions().items()
        if package_names.issuperset(map(canonicalize_name, distribution_names))
    ]


def test_production_processes_need_no_development_package(tmp_path):
    script = IMPORT_SCRIPT.format(module_names=list_development_modules())

    result = subprocess.run(
        [sys.executable, "-c", script],
        cwd=settings.BASE_DIR,
        env={**PRODUCTION_ENVIRONMENT, "MEDIA_ROOT": tmp_path},
        check=False,
    )

    assert result.returncode == 0
