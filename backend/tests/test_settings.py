import runpy

import pytest
from django.core.exceptions import ImproperlyConfigured
from django.core.management import call_command

from config import celery_app
from tests.commands import run_management_command
from tests.deployment import PRODUCTION_ENVIRONMENT


@pytest.fixture
def production_environment(monkeypatch):
    for name, value in PRODUCTION_ENVIRONMENT.items():
        monkeypatch.setenv(name, value)
    return monkeypatch


def test_production_settings_pass_the_deployment_checks():
    result = run_management_command(
        ["check", "--deploy", "--fail-level", "WARNING"],
        DJANGO_SETTINGS_MODULE="config.settings.production",
        **PRODUCTION_ENVIRONMENT,
    )

    assert "no issues (0 silenced)" in result.stdout, result.stderr


@pytest.mark.parametrize("name", PRODUCTION_ENVIRONMENT)
def test_production_settings_name_a_missing_variable(production_environment, name):
    production_environment.delenv(name)

    with pytest.raises(ImproperlyConfigured, match=name):
        runpy.run_module("config.settings.production")


def test_production_settings_refuse_a_short_secret_key(production_environment):
    production_environment.setenv("SECRET_KEY", "change-me")

    with pytest.raises(ImproperlyConfigured, match="SECRET_KEY"):
        runpy.run_module("config.settings.production")


def test_every_scheduled_task_exists():
    celery_app.autodiscover_tasks(force=True)

    scheduled_tasks = {entry["task"] for entry in celery_app.conf.beat_schedule.values()}

    assert scheduled_tasks
    assert scheduled_tasks <= set(celery_app.tasks)


@pytest.mark.django_db
def test_migrations_match_the_models(capsys):
    call_command("makemigrations", "--dry-run")

    assert "No changes detected" in capsys.readouterr().out
