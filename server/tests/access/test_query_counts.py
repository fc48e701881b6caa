import pytest

from tests.access.routes_table import ROUTES

ROLES_WITH_ROWS = ("attendee", "organizer", "manager", "moderator")


@pytest.fixture
def count_queries(build_scenario, create_client, send_table_request, statements):
    def count(view_name, row_count):
        scenario = build_scenario(row_count)
        allowed_roles = ROUTES[view_name].allowed_roles
        query_counts = {}
        for role in (role for role in ROLES_WITH_ROWS if role in allowed_roles):
            client = create_client(scenario.users[role])
            statements.clear()
            send_table_request(client, view_name, scenario)
            query_counts[role] = len(statements)
        return query_counts

    return count


@pytest.mark.parametrize("view_name", ROUTES)
def test_query_count_does_not_grow_with_rows(view_name, count_queries):
    small_counts = count_queries(view_name, row_count=1)

    large_counts = count_queries(view_name, row_count=3)

    assert [role for role, count in large_counts.items() if count > small_counts[role]] == []


def test_me_is_one_query(count_queries):
    assert set(count_queries("get_me", row_count=1).values()) == {1}
