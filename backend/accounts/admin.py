from django.contrib import admin
from django.contrib.auth.admin import UserAdmin as BaseUserAdmin
from django.db.models import QuerySet
from django.forms import ModelForm
from django.http import HttpRequest, HttpResponse, HttpResponseRedirect

from accounts.forms import RateLimitedLoginForm
from accounts.models import User
from accounts.services.profiles import delete_account
from accounts.services.sessions import notify_account_change, revoke_all_sessions

admin.site.login_form = RateLimitedLoginForm


@admin.register(User)
class UserAdmin(BaseUserAdmin[User]):
    list_display = ["email", "display_name", "role", "muted_until", "is_staff"]
    list_filter = ["role", "is_staff", "is_active"]
    search_fields = ["email", "display_name"]
    ordering = ["email"]
    readonly_fields = ["guidelines_accepted_at", "created_at"]
    fieldsets = [
        (None, {"fields": ["email", "password", "is_active", "created_at"]}),
        (
            "Community",
            {"fields": ["display_name", "role", "muted_until", "guidelines_accepted_at"]},
        ),
        ("Administration", {"fields": ["is_staff", "is_superuser", "groups"]}),
    ]
    add_fieldsets = [
        (None, {"fields": ["email", "usable_password", "password1", "password2"]}),
        ("Access", {"fields": ["role", "is_staff", "groups"]}),
    ]

    def save_model(
        self, request: HttpRequest, obj: User, form: ModelForm[User], change: bool
    ) -> None:
        super().save_model(request, obj, form, change)
        notify_account_change(user_id=obj.id)

    def user_change_password(
        self, request: HttpRequest, id: str, form_url: str = ""
    ) -> HttpResponse:
        response = super().user_change_password(request, id, form_url)
        # Django redirects only after it has saved the password.
        if isinstance(response, HttpResponseRedirect):
            revoke_all_sessions(user=User.objects.get(id=id))
        return response

    def delete_model(self, request: HttpRequest, obj: User) -> None:
        delete_account(user=obj)

    def delete_queryset(self, request: HttpRequest, queryset: QuerySet[User]) -> None:
        for user in queryset:
            delete_account(user=user)
