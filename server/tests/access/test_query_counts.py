import pytest
from sqlalchemy import event

from floodlit.core.database import db
from tests.access.routes_table import ROUTES

# (View, role). Each game is left or edited in turn, because what its waitlist then gets depends on
# that game's own queue, and `timeslots.spots` decides it one party at a time.
PER_GAME_REQUESTS = {("delete_me", "attendee"), ("update_series", "manager")}
ROLES_WITH_ROWS = ("attendee", "organizer", "manager", "moderator")


@pytest.fixture
def statements():
    statements = []

    def record_statement(_connection, _cursor, statement, *_arguments):
        statements.append(statement)

    event.listen(db.engine, "before_cursor_execute", record_statement)
    yield statements
    event.remove(db.engine, "before_cursor_execute", record_statement)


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

    growing_requests = {
        (view_name, role) for role, count in large_counts.items() if count > small_counts[role]
    }
    assert growing_requests <= PER_GAME_REQUESTS


def test_me_is_one_query(count_queries):
    assert set(count_queries("get_me", row_count=1).values()) == {1}
