import pytest

from tests.builders.api import get_json, post_json
from tests.builders.runsheets import build_site, plan_stop


def list_sites(manager_client, **params):
    return get_json(manager_client, "/sites", **params)["items"]


def test_saving_same_name_and_address_updates_the_site(manager_client):
    post_json(manager_client, "/sites", build_site())

    post_json(
        manager_client, "/sites", build_site(siteName="HUME produce markets", lat=-34, lng=149)
    )

    assert [site["lat"] for site in list_sites(manager_client)] == [-34]


@pytest.mark.parametrize(("search", "count"), [("goulburn HUME", 1), ("minto", 0), ("%", 0)])
def test_search_matches_every_word_of_name_and_address(search, count, manager_client):
    post_json(manager_client, "/sites", build_site())

    assert len(list_sites(manager_client, search=search)) == count


@pytest.mark.parametrize(("should_save_site", "count"), [(True, 1), (False, 0)])
def test_stop_saves_its_site_on_request(should_save_site, count, fleet, manager_client):
    plan_stop(fleet, manager_client, shouldSaveSite=should_save_site)

    assert len(list_sites(manager_client)) == count


def test_deleted_site_is_not_listed(manager_client):
    site = post_json(manager_client, "/sites", build_site())

    manager_client.delete(f"/sites/{site['id']}")

    assert list_sites(manager_client) == []
