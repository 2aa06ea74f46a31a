import uuid
from datetime import datetime
from typing import ClassVar

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.auth.hashers import make_password
from django.contrib.auth.models import PermissionsMixin
from django.db import models
from django.db.models.functions import Lower
from django.utils import timezone

DISPLAY_NAME_MIN_LENGTH = 2
DISPLAY_NAME_MAX_LENGTH = 24


class Role(models.TextChoices):
    MEMBER = "member"
    MODERATOR = "moderator"


class UserManager(BaseUserManager["User"]):
    @classmethod
    def normalize_email(cls, email: str | None) -> str:
        return (email or "").strip().lower()

    def get_by_natural_key(self, username: str | None) -> "User":
        return self.get(email=self.normalize_email(username))

    def create_user(self, email: str, password: str | None = None, **fields: object) -> "User":
        return self.create(
            email=self.normalize_email(email), password=make_password(password), **fields
        )

    def create_superuser(self, email: str, password: str | None = None, **fields: object) -> "User":
        return self.create_user(email, password, is_staff=True, is_superuser=True, **fields)


class User(AbstractBaseUser, PermissionsMixin):
    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    email = models.EmailField(unique=True)
    display_name = models.CharField(max_length=DISPLAY_NAME_MAX_LENGTH, blank=True)
    role = models.CharField(max_length=16, choices=Role, default=Role.MEMBER)
    muted_until = models.DateTimeField(null=True, blank=True)
    guidelines_accepted_at = models.DateTimeField(null=True, blank=True)
    is_active = models.BooleanField(default=True, help_text="An inactive user cannot sign in.")
    is_staff = models.BooleanField(default=False, help_text="Can sign in to this site.")
    created_at = models.DateTimeField(default=timezone.now, editable=False)

    objects: ClassVar[UserManager] = UserManager()

    USERNAME_FIELD = "email"
    EMAIL_FIELD = "email"

    class Meta:
        constraints = [
            models.UniqueConstraint(
                Lower("display_name"),
                condition=~models.Q(display_name=""),
                name="user_display_name_unique",
                violation_error_message="Another user has this display name.",
            )
        ]
        indexes = [
            models.Index(
                fields=["muted_until"],
                condition=models.Q(muted_until__isnull=False),
                name="user_muted_index",
            )
        ]

    def __str__(self) -> str:
        # The administration log stores this text and outlives the account, so it has no address.
        return f"User {self.id.hex[:8]}"

    def clean(self) -> None:
        self.email = User.objects.normalize_email(self.email)

    @property
    def is_moderator(self) -> bool:
        return self.role == Role.MODERATOR

    @property
    def has_complete_profile(self) -> bool:
        return bool(self.display_name) and self.guidelines_accepted_at is not None

    @property
    def active_mute_end(self) -> datetime | None:
        """`muted_until` while it is in the future, so that a mute ends without a worker."""
        if self.muted_until is not None and self.muted_until > timezone.now():
            return self.muted_until
        return None


class Session(models.Model):
    """A token is valid only while the session that its `jti` claim names exists."""

    id = models.UUIDField(primary_key=True)
    user = models.ForeignKey(User, models.CASCADE, related_name="sessions")
    expires_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return str(self.id)


class SignInCode(models.Model):
    """The latest code of an address. Both are stored as keyed hashes."""

    email_hash = models.CharField(primary_key=True, max_length=64)
    code_hash = models.CharField(max_length=64)
    attempt_count = models.PositiveSmallIntegerField(default=0)
    expires_at = models.DateTimeField(db_index=True)

    def __str__(self) -> str:
        return self.email_hash


class RetainedMute(models.Model):
    """The mute of a deleted account. It applies to a new account with the same address."""

    email_hash = models.CharField(primary_key=True, max_length=64)
    muted_until = models.DateTimeField()

    def __str__(self) -> str:
        return self.email_hash


class Block(models.Model):
    blocker = models.ForeignKey(User, models.CASCADE, related_name="blocks", db_index=False)
    blocked = models.ForeignKey(User, models.CASCADE, related_name="received_blocks")

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["blocker", "blocked"], name="block_unique"),
            models.CheckConstraint(
                condition=~models.Q(blocker=models.F("blocked")), name="block_not_self"
            ),
        ]

    def __str__(self) -> str:
        return f"{self.blocker_id} blocks {self.blocked_id}"
