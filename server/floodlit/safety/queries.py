from typing import Any
from uuid import UUID

from sqlalchemy import SQLColumnExpression, func, select
from sqlalchemy.orm import aliased

from floodlit.accounts.models import Role, User
from floodlit.accounts.queries import PLAYER_COLUMNS
from floodlit.blocks.models import Block
from floodlit.core.pagination import PageQuery, Pager
from floodlit.core.sql import VIEWER_ID, AnySelect
from floodlit.safety.models import SafetyReport, SafetyResolution
from floodlit.safety.schemas import (
    RestrictedPlayerPage,
    SafetyReportPage,
)

_reporter = aliased(User)
_other_report = aliased(SafetyReport)
_OPEN_REPORTS_QUERY = (
    select(
        *PLAYER_COLUMNS,
        SafetyReport.id.label("report_id"),
        SafetyReport.reason,
        SafetyReport.note,
        SafetyReport.message_text,
        SafetyReport.created_at,
        _reporter.display_name.label("reporter_name"),
        (User.role != Role.MODERATOR).label("can_suspend"),
        select(func.count())
        .where(_other_report.player_id == SafetyReport.player_id)
        .where(_other_report.resolution.is_distinct_from(SafetyResolution.DISMISS))
        .label("report_count"),
    )
    .join(SafetyReport.player)
    .join(SafetyReport.reporter.of_type(_reporter))
    .where(SafetyReport.resolved_at.is_(None))
)
_OPEN_REPORTS = Pager(_OPEN_REPORTS_QUERY, SafetyReport.created_at, SafetyReport.id)


def _create_player_pager(players: AnySelect, time_column: SQLColumnExpression[Any]) -> Pager:
    statement = players.add_columns(time_column.label("restricted_at"))
    return Pager(
        statement.where(User.deleted_at.is_(None)), time_column, User.id, is_descending=True
    )


_BLOCKED_PLAYERS = _create_player_pager(
    select(*PLAYER_COLUMNS)
    .join(Block, Block.blocked_id == User.id)
    .where(Block.blocker_id == VIEWER_ID),
    Block.created_at,
)
_SUSPENDED_PLAYERS = _create_player_pager(
    select(*PLAYER_COLUMNS).where(User.suspended_at.is_not(None)), User.suspended_at
)


def get_open_report_page(query: PageQuery) -> SafetyReportPage:
    rows, next_cursor = _OPEN_REPORTS.fetch_page(query)
    records = (row._asdict() for row in rows)
    items = [{**record, "id": record["report_id"], "player": record} for record in records]
    return SafetyReportPage.model_validate({"items": items, "next_cursor": next_cursor})


def _get_player_page(pager: Pager, query: PageQuery, **parameters: object) -> RestrictedPlayerPage:
    rows, next_cursor = pager.fetch_page(query, **parameters)
    items = [row._asdict() for row in rows]
    return RestrictedPlayerPage.model_validate({"items": items, "next_cursor": next_cursor})


def get_blocked_player_page(blocker_id: UUID, query: PageQuery) -> RestrictedPlayerPage:
    return _get_player_page(_BLOCKED_PLAYERS, query, viewer_id=blocker_id)


def get_suspended_player_page(query: PageQuery) -> RestrictedPlayerPage:
    return _get_player_page(_SUSPENDED_PLAYERS, query)
