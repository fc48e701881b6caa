from typing import Any
from uuid import UUID

from sqlalchemy import Select, SQLColumnExpression, func, select
from sqlalchemy.orm import aliased

from floodlit.accounts.models import Role, User
from floodlit.accounts.queries import PLAYER_COLUMNS
from floodlit.accounts.schemas import PlayerSummary
from floodlit.blocks.models import Block
from floodlit.core.database import db
from floodlit.core.pagination import PageQuery, limit_to_page, split_page
from floodlit.safety.models import SafetyReport, SafetyResolution
from floodlit.safety.schemas import (
    RestrictedPlayer,
    RestrictedPlayerPage,
    SafetyReportItem,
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


def get_open_report_page(query: PageQuery) -> SafetyReportPage:
    statement = limit_to_page(_OPEN_REPORTS_QUERY, query, SafetyReport.created_at, SafetyReport.id)
    rows, next_cursor = split_page(
        db.session.execute(statement).all(), query, lambda row: (row.created_at, row.report_id)
    )
    items = [
        SafetyReportItem.model_validate(
            {**row._asdict(), "id": row.report_id, "player": PlayerSummary.model_validate(row)}
        )
        for row in rows
    ]
    return SafetyReportPage(items=items, next_cursor=next_cursor)


def _get_restricted_page(
    players: Select[*tuple[Any, ...]], time_column: SQLColumnExpression[Any], query: PageQuery
) -> RestrictedPlayerPage:
    statement = players.add_columns(time_column.label("restricted_at"))
    statement = limit_to_page(statement, query, time_column, User.id, is_descending=True)
    rows, next_cursor = split_page(
        db.session.execute(statement.where(User.deleted_at.is_(None))).all(),
        query,
        lambda row: (row.restricted_at, row.id),
    )
    items = [RestrictedPlayer.model_validate(row) for row in rows]
    return RestrictedPlayerPage(items=items, next_cursor=next_cursor)


def get_blocked_player_page(blocker_id: UUID, query: PageQuery) -> RestrictedPlayerPage:
    players = select(*PLAYER_COLUMNS).join(Block, Block.blocked_id == User.id)
    return _get_restricted_page(players.filter_by(blocker_id=blocker_id), Block.created_at, query)


def get_suspended_player_page(query: PageQuery) -> RestrictedPlayerPage:
    players = select(*PLAYER_COLUMNS).where(User.suspended_at.is_not(None))
    return _get_restricted_page(players, User.suspended_at, query)
