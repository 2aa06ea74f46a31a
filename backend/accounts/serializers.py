import unicodedata

from django.contrib.auth.password_validation import validate_password
from rest_framework import serializers

from accounts.limits import CODE_LENGTH
from accounts.models import DISPLAY_NAME_MAX_LENGTH, DISPLAY_NAME_MIN_LENGTH, Role, User
from common.fields import SingleLineTextField
from common.serializers import CamelCaseSerializer, LocaleSerializer

PASSWORD_MIN_LENGTH = 8
PASSWORD_MAX_LENGTH = 128

# Unicode classifies these as letters, marks or symbols, but they have no glyph.
BLANK_CHARACTERS = frozenset("\u034f\u115f\u1160\u17b4\u17b5\u2800")


class NormalizedEmailField(serializers.EmailField):
    def to_internal_value(self, data: str) -> str:
        return User.objects.normalize_email(super().to_internal_value(data))


class CodeField(SingleLineTextField):
    default_error_messages = {"invalid": f"Must be a string of {CODE_LENGTH} digits."}

    def to_internal_value(self, data: object) -> str:
        code = super().to_internal_value(data).replace(" ", "")
        if not (len(code) == CODE_LENGTH and code.isascii() and code.isdigit()):
            self.fail("invalid")
        return code


class DisplayNameField(SingleLineTextField):
    default_error_messages = {
        "invalid": "Must be text with a letter or digit and no invisible characters."
    }

    def to_internal_value(self, data: object) -> str:
        # Without NFKC, full-width or bold letters could copy a name that is taken.
        name = unicodedata.normalize("NFKC", super().to_internal_value(data))
        is_visible = name.isprintable() and BLANK_CHARACTERS.isdisjoint(name)
        if not is_visible or not any(character.isalnum() for character in name):
            self.fail("invalid")
        return name


class EmailSerializer(CamelCaseSerializer):
    email = NormalizedEmailField(max_length=254)


class SendCodeSerializer(EmailSerializer, LocaleSerializer):
    pass


class VerifyCodeSerializer(EmailSerializer):
    code = CodeField(help_text="Six digits. Spaces are ignored.")


class PasswordSignInSerializer(EmailSerializer):
    password = serializers.CharField(max_length=PASSWORD_MAX_LENGTH, trim_whitespace=False)


class SetPasswordSerializer(CamelCaseSerializer):
    password = serializers.CharField(
        min_length=PASSWORD_MIN_LENGTH, max_length=PASSWORD_MAX_LENGTH, trim_whitespace=False
    )

    def validate_password(self, password: str) -> str:
        validate_password(password)
        return password


class UpdateProfileSerializer(CamelCaseSerializer):
    display_name = DisplayNameField(
        min_length=DISPLAY_NAME_MIN_LENGTH, max_length=DISPLAY_NAME_MAX_LENGTH
    )
    accept_guidelines = serializers.BooleanField(
        required=False, help_text="Must be true while profileComplete is false."
    )


class ProfileSerializer(CamelCaseSerializer):
    user_id = serializers.UUIDField(source="id")
    email = serializers.CharField()
    display_name = serializers.CharField(help_text="Empty until the user has chosen one.")
    profile_complete = serializers.BooleanField(
        source="has_complete_profile",
        help_text="The user has a display name and has accepted the guidelines.",
    )
    role = serializers.ChoiceField(Role.choices)
    muted_until = serializers.DateTimeField(source="active_mute_end", allow_null=True)
    has_password = serializers.BooleanField(source="has_usable_password")
    created_at = serializers.DateTimeField()


class SessionSerializer(CamelCaseSerializer):
    token = serializers.CharField()
    profile = ProfileSerializer()


class BlockedUserSerializer(CamelCaseSerializer):
    user_id = serializers.UUIDField(source="id")
    display_name = serializers.CharField()
