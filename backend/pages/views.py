from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.utils.translation import get_language_from_request
from django.views.decorators.http import require_safe

from common.locales import Locale


@require_safe
def render_page(request: HttpRequest, page_name: str) -> HttpResponse:
    locale = request.GET.get("locale")
    if locale not in Locale.values:
        locale = get_language_from_request(request)
    context = {
        "locale": locale,
        "operator_name": settings.OPERATOR_NAME,
        "operator_email": settings.OPERATOR_EMAIL,
        "operator_address": settings.OPERATOR_ADDRESS,
    }
    return render(request, f"pages/{locale}/{page_name}.html", context)
