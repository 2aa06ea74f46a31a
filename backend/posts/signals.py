"""Sent inside the changing transaction, with the post model as sender and `post_ids`."""

from django.dispatch import Signal

posts_hidden = Signal()
posts_deleted = Signal()
