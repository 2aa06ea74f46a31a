import io

from django.core.files.storage import default_storage
from django.core.management import call_command
from django.forms import FileField
from django.test import Client
from django.urls import reverse

from content.media import get_storage_name

PUBLISH_URL = "/admin/content/publication/add/"


def run_command(name, content_directory, *arguments):
    output = io.StringIO()
    call_command(
        name, *arguments, content_directory=content_directory, stdout=output, stderr=output
    )
    return output.getvalue()


def fetch_bundle(locale="en"):
    return Client().get("/content", {"locale": locale}).json()


def read_media(media_path):
    with default_storage.open(get_storage_name(media_path)) as file:
        return file.read()


def get_change_url(instance):
    return reverse(f"admin:content_{instance._meta.model_name}_change", args=[instance.pk])


def submit_form(client, url, changed_values):
    """Post the admin form at `url` as a browser would: with every value that it displays."""
    context = client.get(url).context
    forms = [context["adminform"].form]
    for inline in context["inline_admin_formsets"]:
        forms += [inline.formset.management_form, *inline.formset.forms]
    values = {
        field.html_name: field.value()
        for form in forms
        for field in form
        if field.value() is not None and not isinstance(field.field, FileField)
    }
    return client.post(url, {**values, **changed_values}, follow=True)
