"""Forms of the administration site."""

from typing import Any, cast

from django.contrib.admin.forms import AdminAuthenticationForm
from django.core.exceptions import ValidationError
from django.http import HttpRequest

from accounts.models import User
from accounts.services.passwords import authenticate_with_password
from common.errors import ApiError
from common.rate_limits import get_client_address


class RateLimitedLoginForm(AdminAuthenticationForm):
    """Shares the API's limits, which this form could otherwise be used to bypass."""

    def clean(self) -> dict[str, Any]:
        if self.errors:
            return self.cleaned_data
        try:
            user = authenticate_with_password(
                email=User.objects.normalize_email(self.cleaned_data["username"]),
                password=self.cleaned_data["password"],
                client_address=get_client_address(cast(HttpRequest, self.request)),
            )
        except ApiError as error:
            raise ValidationError(error.message) from error
        self.confirm_login_allowed(user)
        self.user_cache = user
        return self.cleaned_data
