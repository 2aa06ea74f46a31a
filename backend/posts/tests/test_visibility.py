import pytest

from tests.api import build_target, sign_in
from tests.factories import UserFactory


@pytest.mark.parametrize("status", ["auto_hidden", "hidden"])
def test_hidden_post_is_withheld_from_everyone(resource, member, moderator, status):
    post = resource.create_post(status=status)
    withheld_values = [post.body, "Title", post.author.display_name, str(post.author_id)]

    for viewer in [member, moderator, post.author]:
        [item] = resource.list_posts(sign_in(viewer))
        assert item["hidden"]
        assert not [value for value in withheld_values if value in str(item)]


def test_deleted_post_is_listed_without_its_author(resource, member, member_client):
    post = resource.create_post(author=member)

    resource.delete_post(member_client, post.id)

    [item] = resource.list_posts(member_client)
    assert (item["hidden"], item["authorId"], item["authorName"]) == (True, None, None)


def test_deleting_erases_the_stored_text(resource, member, member_client):
    post = resource.create_post(author=member)

    resource.delete_post(member_client, post.id)

    post.refresh_from_db()
    assert (post.body, getattr(post, "title", "")) == ("", "")


def test_deleting_twice_succeeds(resource, member, member_client):
    post = resource.create_post(author=member)

    assert {resource.delete_post(member_client, post.id).status_code for _ in range(2)} == {204}


def test_hiding_a_deleted_post_keeps_it_deleted(resource, moderator_client):
    post = resource.create_post()
    resource.delete_post(sign_in(post.author), post.id)

    moderator_client.post("/moderation/hide", build_target(post))

    post.refresh_from_db()
    assert post.status == "deleted"


def test_block_hides_the_posts_of_that_author_only(resource, member_client):
    blocked_post, other_post = resource.create_post(), resource.create_post()

    member_client.put(f"/blocks/{blocked_post.author_id}")

    assert [item["id"] for item in resource.list_posts(member_client)] == [other_post.id]


def test_block_does_not_affect_other_viewers(resource, member_client):
    post = resource.create_post()

    member_client.put(f"/blocks/{post.author_id}")

    assert len(resource.list_posts(sign_in(UserFactory()))) == 1


def test_block_does_not_reveal_the_author_of_a_removed_post(resource, member_client):
    post = resource.create_post(status="hidden")

    member_client.put(f"/blocks/{post.author_id}")

    assert len(resource.list_posts(member_client)) == 1


def test_post_of_a_deleted_account_is_listed_for_a_viewer_with_blocks(resource, member_client):
    sign_in(resource.create_post().author).delete("/me")

    member_client.put(f"/blocks/{UserFactory().id}")

    assert [item["hidden"] for item in resource.list_posts(member_client)] == [True]


@pytest.mark.parametrize("post_count", [1, 25])
def test_list_needs_at_most_three_queries(
    resource, member_client, django_assert_max_num_queries, post_count
):
    for _ in range(post_count):
        resource.create_post()

    with django_assert_max_num_queries(3):
        resource.list_posts(member_client)
