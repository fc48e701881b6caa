"""Create the timeslots tables."""

import sqlalchemy as sa
from alembic import op
from geoalchemy2 import Geography
from sqlalchemy.dialects import postgresql

revision = "0008"
down_revision = "0007"


def upgrade() -> None:
    op.execute("CREATE SEQUENCE attendance_sequence")
    create_tables()
    create_venue_copy_triggers()
    create_sequence_number_trigger()


def create_sequence_number_trigger() -> None:
    op.execute("""
        CREATE FUNCTION renumber_attendance() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            NEW.sequence_number = nextval('attendance_sequence');
            RETURN NEW;
        END $$
    """)
    op.execute("""
        CREATE TRIGGER renumber_attendance BEFORE UPDATE OF state ON attendances
        FOR EACH ROW WHEN (OLD.state <> NEW.state) EXECUTE FUNCTION renumber_attendance()
    """)


def create_venue_copy_triggers() -> None:
    """Keep each timeslot's location, grid cell and venue name equal to its venue's."""
    op.execute("""
        CREATE FUNCTION get_grid_cell(lat float8, lng float8) RETURNS integer
        LANGUAGE sql IMMUTABLE
        RETURN floor((lat + 90) * 4)::integer * 1440 + floor((lng + 180) * 4)::integer % 1440
    """)
    op.execute("""
        CREATE FUNCTION copy_venue_columns() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            -- Transliteration can expand a name beyond the size limit of an index entry.
            SELECT location, lat, lng, get_grid_cell(lat, lng),
                left(NEW.search_title, 1000) || ' ' || left(normalized_name, 1000)
            INTO NEW.location, NEW.lat, NEW.lng, NEW.grid_cell, NEW.search_text
            FROM venues WHERE id = NEW.venue_id;
            RETURN NEW;
        END $$
    """)
    op.execute("""
        CREATE TRIGGER copy_venue_columns
        BEFORE INSERT OR UPDATE OF venue_id, search_title ON timeslots
        FOR EACH ROW EXECUTE FUNCTION copy_venue_columns()
    """)
    op.execute("""
        CREATE FUNCTION refresh_venue_timeslots() RETURNS trigger LANGUAGE plpgsql AS $$
        BEGIN
            -- In order of id, as every transaction that locks several timeslots.
            PERFORM FROM timeslots WHERE venue_id = NEW.id ORDER BY id FOR NO KEY UPDATE;
            UPDATE timeslots SET venue_id = NEW.id WHERE venue_id = NEW.id;
            RETURN NULL;
        END $$
    """)
    op.execute("""
        CREATE TRIGGER refresh_venue_timeslots AFTER UPDATE OF lat, lng, normalized_name ON venues
        FOR EACH ROW EXECUTE FUNCTION refresh_venue_timeslots()
    """)


def create_tables() -> None:
    op.create_table(
        "timeslots",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("organizer_id", sa.Uuid(), nullable=True),
        sa.Column("is_venue_game", sa.Boolean(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "pickup",
                "tournament",
                "sub_needed",
                name="timeslotkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.Text(), nullable=True),
        sa.Column("search_title", sa.Text(), nullable=False),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column("starts_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ends_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("capacity", sa.Integer(), nullable=True),
        sa.Column("price_minor", sa.Integer(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column("skill_min", sa.Integer(), nullable=True),
        sa.Column("skill_max", sa.Integer(), nullable=True),
        sa.Column("is_link_only", sa.Boolean(), nullable=False),
        sa.Column("allows_guests", sa.Boolean(), nullable=False),
        sa.Column("min_players", sa.Integer(), nullable=True),
        sa.Column("min_players_deadline", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "source",
            sa.Enum("native", "imported", name="timeslotsource", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("source_name", sa.Text(), nullable=True),
        sa.Column("external_url", sa.Text(), nullable=True),
        sa.Column("external_id", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("confirmed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("reminded_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cancelled_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column(
            "cancellation_reason",
            sa.Enum(
                "organizer",
                "too_few_players",
                "venue_removed",
                "organizer_unavailable",
                "source",
                name="cancellationreason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("going_count", sa.Integer(), nullable=False),
        sa.Column("held_count", sa.Integer(), nullable=False),
        sa.Column("waitlist_count", sa.Integer(), nullable=False),
        sa.Column("interested_count", sa.Integer(), nullable=False),
        sa.Column(
            "location",
            Geography(
                geometry_type="POINT",
                srid=4326,
                dimension=2,
                spatial_index=False,
                from_text="ST_GeogFromText",
                name="geography",
                nullable=False,
            ),
            server_default=sa.FetchedValue(),
            nullable=False,
        ),
        sa.Column("grid_cell", sa.Integer(), server_default=sa.FetchedValue(), nullable=False),
        sa.Column("lat", sa.Double(), server_default=sa.FetchedValue(), nullable=False),
        sa.Column("lng", sa.Double(), server_default=sa.FetchedValue(), nullable=False),
        sa.Column("search_text", sa.Text(), server_default=sa.FetchedValue(), nullable=False),
        sa.CheckConstraint(
            "source = 'imported' OR num_nulls(organizer_id, capacity, skill_min, skill_max) = 0",
            name=op.f("ck_timeslots_native_fields"),
        ),
        sa.CheckConstraint("capacity BETWEEN 2 AND 60", name=op.f("ck_timeslots_capacity_range")),
        sa.CheckConstraint(
            "going_count + held_count <= capacity", name=op.f("ck_timeslots_not_oversold")
        ),
        sa.CheckConstraint(
            "least(going_count, held_count, waitlist_count) >= 0",
            name=op.f("ck_timeslots_count_range"),
        ),
        sa.CheckConstraint("price_minor >= 0", name=op.f("ck_timeslots_price_range")),
        sa.CheckConstraint("starts_at < ends_at", name=op.f("ck_timeslots_time_order")),
        sa.ForeignKeyConstraint(
            ["organizer_id"], ["users.id"], name=op.f("fk_timeslots_organizer_id")
        ),
        sa.ForeignKeyConstraint(["venue_id"], ["venues.id"], name=op.f("fk_timeslots_venue_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_timeslots")),
    )
    op.create_index(
        "ix_timeslots_area",
        "timeslots",
        ["grid_cell", "starts_at", "id", "lat", "lng"],
        unique=False,
        postgresql_include=["location", "kind", "skill_min", "skill_max", "search_text"],
        postgresql_where=sa.text("cancelled_at IS NULL AND NOT is_link_only"),
    )
    op.create_index(
        "ix_timeslots_listed_start",
        "timeslots",
        ["starts_at"],
        unique=False,
        postgresql_include=["lat", "lng", "venue_id"],
        postgresql_where=sa.text("cancelled_at IS NULL AND NOT is_link_only"),
    )
    op.create_index(
        "ix_timeslots_minimum_due",
        "timeslots",
        ["min_players_deadline"],
        unique=False,
        postgresql_where=sa.text(
            "min_players_deadline IS NOT NULL AND confirmed_at IS NULL AND cancelled_at IS NULL"
        ),
    )
    op.create_index(
        "ix_timeslots_organizer", "timeslots", ["organizer_id", "starts_at", "id"], unique=False
    )
    op.create_index(
        "ix_timeslots_reminder_due",
        "timeslots",
        ["starts_at"],
        unique=False,
        postgresql_where=sa.text("reminded_at IS NULL AND cancelled_at IS NULL"),
    )
    op.create_index(
        "ix_timeslots_venue", "timeslots", ["venue_id", "starts_at", "id"], unique=False
    )
    op.create_table(
        "attendances",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("timeslot_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "held",
                "going",
                "waitlisted",
                "left",
                "refunded",
                name="attendancestate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "sequence_number",
            sa.BigInteger(),
            server_default=sa.text("nextval('attendance_sequence')"),
            nullable=False,
        ),
        sa.Column("guests", postgresql.JSONB(astext_type=sa.Text()), nullable=False),
        sa.Column("spot_count", sa.Integer(), nullable=False),
        sa.Column("hold_expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("hold_price_minor", sa.Integer(), nullable=True),
        sa.Column("is_offer", sa.Boolean(), nullable=False),
        sa.Column(
            "unpaid_hold_times", postgresql.ARRAY(sa.DateTime(timezone=True)), nullable=False
        ),
        sa.Column("is_removed", sa.Boolean(), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "(state = 'held') = (hold_expires_at IS NOT NULL)",
            name=op.f("ck_attendances_hold_expiry"),
        ),
        sa.CheckConstraint(
            "spot_count = 1 + jsonb_array_length(guests)", name=op.f("ck_attendances_spot_count")
        ),
        sa.ForeignKeyConstraint(
            ["timeslot_id"], ["timeslots.id"], name=op.f("fk_attendances_timeslot_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_attendances_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_attendances")),
        sa.UniqueConstraint(
            "user_id", "timeslot_id", name=op.f("uq_attendances_user_id_timeslot_id")
        ),
    )
    op.create_index(
        "ix_attendances_hold_expires_at",
        "attendances",
        ["hold_expires_at"],
        unique=False,
        postgresql_where=sa.text("hold_expires_at IS NOT NULL"),
    )
    op.create_index(
        "ix_attendances_order",
        "attendances",
        ["timeslot_id", "state", "sequence_number"],
        unique=False,
        postgresql_include=["user_id"],
    )
    op.create_table(
        "interests",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("timeslot_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["timeslot_id"], ["timeslots.id"], name=op.f("fk_interests_timeslot_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_interests_user_id")),
        sa.PrimaryKeyConstraint("user_id", "timeslot_id", name=op.f("pk_interests")),
    )
    op.create_index(op.f("ix_interests_timeslot_id"), "interests", ["timeslot_id"], unique=False)
