from django.utils.decorators import method_decorator
from django.views.decorators.gzip import gzip_page
from drf_spectacular.utils import OpenApiResponse, extend_schema
from rest_framework import status
from rest_framework.request import Request
from rest_framework.response import Response

from common.errors import ErrorCode
from common.rate_limits import get_client_address
from common.schema import describe_errors
from common.views import PublicView
from content.models import Publication
from content.sections import build_bundle
from content.serializers import (
    ChapterFeedbackSerializer,
    ContentBundleSerializer,
    ContentQuerySerializer,
)
from content.services import create_feedback


@method_decorator(gzip_page, name="dispatch")
class ContentView(PublicView):
    @extend_schema(
        operation_id="getContent",
        parameters=[ContentQuerySerializer],
        responses={
            200: ContentBundleSerializer,
            204: OpenApiResponse(description="No publication is newer than `since`."),
        },
    )
    def get(self, request: Request) -> Response:
        """The published content of one language. Media paths are relative to the server."""
        query = ContentQuerySerializer.parse_input(request.query_params)
        publication = (
            Publication.objects.filter(version__gt=query["since"])
            .values_list("version", f"content__{query['locale']}")
            .first()
        )
        if publication is None:
            return Response(status=status.HTTP_204_NO_CONTENT)
        version, locale_content = publication
        return Response(build_bundle(query["locale"], version, locale_content))


class ChapterFeedbackView(PublicView):
    @extend_schema(
        operation_id="sendChapterFeedback",
        request=ChapterFeedbackSerializer,
        responses={204: None, **describe_errors(ErrorCode.RATE_LIMITED)},
    )
    def post(self, request: Request) -> Response:
        """Stores an answer to "Was this helpful?", without anything that identifies the sender."""
        feedback = ChapterFeedbackSerializer.parse_input(request.data)
        create_feedback(client_address=get_client_address(request), **feedback)
        return Response(status=status.HTTP_204_NO_CONTENT)
