import logging
from collections.abc import Callable, Iterable
from datetime import datetime
from enum import Enum as PythonEnum
from pathlib import Path
from typing import Annotated, Any, ClassVar
from uuid import UUID, uuid4

import orjson
from flask import Flask
from flask_migrate import Migrate
from flask_sqlalchemy import SQLAlchemy
from psycopg import RawCursor
from sqlalchemy import URL, DateTime, Enum, MetaData, Text, event, make_url
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, Session, SessionTransaction, mapped_column
from sqlalchemy.orm.attributes import flag_modified

from floodlit.core.clock import get_current_time
from floodlit.core.settings import Settings

logger = logging.getLogger(__name__)

MIGRATIONS_DIRECTORY = Path(__file__).parents[2] / "migrations"

UuidPrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
CreationTime = Annotated[datetime, mapped_column(default=get_current_time)]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_N_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar = {
        str: Text,
        datetime: DateTime(timezone=True),
        dict[str, Any]: JSONB(none_as_null=True),
        PythonEnum: Enum(
            PythonEnum,
            native_enum=False,
            length=40,
            values_callable=lambda members: [member.value for member in members],
        ),
    }


db = SQLAlchemy(metadata=Base.metadata, session_options={"expire_on_commit": False})


def get_engine_url(database_url: str) -> URL:
    return make_url(database_url).set(drivername="postgresql+psycopg")


def init_database(app: Flask, settings: Settings) -> None:
    app.config["SQLALCHEMY_DATABASE_URI"] = get_engine_url(settings.database_url)
    app.config["SQLALCHEMY_ENGINE_OPTIONS"] = {
        "pool_size": settings.database_pool_size,
        "max_overflow": 0,
        # Parameters include password hashes and codes, which must not reach the log.
        "hide_parameters": True,
        "json_deserializer": orjson.loads,
        "paramstyle": "numeric_dollar",
        "connect_args": {
            "connect_timeout": 5,
            # JIT compilation costs more than any of these short queries.
            "options": "-c timezone=UTC -c jit=off",
            # It takes PostgreSQL's own placeholders. The default cursor converts its `%(name)s`
            # on each call of a statement over 4,096 bytes, which costs a fifth of a request.
            "cursor_factory": RawCursor,
        },
    }
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))


def mark_for_batch_update(row: Base, attribute_names: Iterable[str]) -> None:
    """Write these attributes even if unchanged: a flush batches only updates of equal columns."""
    for name in attribute_names:
        flag_modified(row, name)


def run_after_commit(callback: Callable[[], object]) -> None:
    """Call `callback` if the current transaction commits. It must not query the database."""
    db.session.connection()  # Begins the transaction, whose end discards the callbacks.
    db.session.info.setdefault("after_commit", []).append(callback)


@event.listens_for(Session, "after_commit")
def _run_callbacks(session: Session) -> None:
    if session.in_nested_transaction():
        return
    for callback in session.info.pop("after_commit", []):
        try:
            callback()
        except Exception:
            # The data is committed, so the caller must still get its result.
            logger.exception("after_commit callback=%r failed", callback)


@event.listens_for(Session, "after_transaction_end")
def _discard_callbacks(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop("after_commit", None)
