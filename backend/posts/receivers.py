from django.apps import apps
from django.db.models.signals import pre_delete
from django.dispatch import receiver

from accounts.models import User
from posts.models import Post
from posts.services import erase_posts


@receiver(pre_delete, sender=User)
def erase_posts_of_user(instance: User, **kwargs: object) -> None:
    for model in apps.get_models():
        if issubclass(model, Post):
            erase_posts(model.objects.filter(author=instance))
