from django.dispatch import receiver

from moderation.models import TARGET_TYPE_BY_MODEL, ReportStatus
from moderation.services.actions import close_reports
from posts.models import Post
from posts.signals import posts_deleted


@receiver(posts_deleted)
def close_reports_of_deleted_posts(
    sender: type[Post], post_ids: list[int], **kwargs: object
) -> None:
    close_reports(
        target_type=TARGET_TYPE_BY_MODEL[sender], target_ids=post_ids, status=ReportStatus.ACTIONED
    )
