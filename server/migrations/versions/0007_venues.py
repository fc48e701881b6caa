"""Create the venues tables."""

import sqlalchemy as sa
from alembic import op
from geoalchemy2 import Geography

revision = "0007"
down_revision = "0006"


def upgrade() -> None:
    create_tables()


def create_tables() -> None:
    op.create_table(
        "venues",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("normalized_name", sa.Text(), nullable=False),
        sa.Column("is_name_generated", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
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
            sa.Computed("ST_SetSRID(ST_MakePoint(lng, lat), 4326)::geography", persisted=True),
            nullable=False,
        ),
        sa.Column("city_name", sa.Text(), nullable=True),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("currency", sa.Text(), nullable=False),
        sa.Column(
            "surface",
            sa.Enum(
                "grass",
                "artificial",
                "indoor",
                "futsal",
                "sand",
                name="surface",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("lit", sa.Boolean(), nullable=True),
        sa.Column("paid", sa.Boolean(), nullable=True),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "approved",
                "verified",
                "rejected",
                name="venuestatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("rejection_reason", sa.Text(), nullable=True),
        sa.Column("merged_into_id", sa.Uuid(), nullable=True),
        sa.Column("is_imported", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("credit", sa.Text(), nullable=True),
        sa.Column("cover_thumbnail_url", sa.Text(), nullable=True),
        sa.Column("created_by_id", sa.Uuid(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.CheckConstraint(
            "merged_into_id IS NULL OR status = 'rejected'",
            name=op.f("ck_venues_merged_is_rejected"),
        ),
        sa.CheckConstraint(
            "lat BETWEEN -90 AND 90 AND lng BETWEEN -180 AND 180",
            name=op.f("ck_venues_coordinates"),
        ),
        sa.ForeignKeyConstraint(
            ["created_by_id"], ["users.id"], name=op.f("fk_venues_created_by_id")
        ),
        sa.ForeignKeyConstraint(
            ["merged_into_id"], ["venues.id"], name=op.f("fk_venues_merged_into_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_venues")),
    )
    op.create_index(
        "ix_venues_location", "venues", ["location"], unique=False, postgresql_using="gist"
    )
    op.create_index(
        "ix_venues_merged_into_id",
        "venues",
        ["merged_into_id"],
        unique=False,
        postgresql_where=sa.text("merged_into_id IS NOT NULL"),
    )
    op.create_index(
        "ix_venues_name_trigrams",
        "venues",
        ["normalized_name"],
        unique=False,
        postgresql_using="gin",
        postgresql_ops={"normalized_name": "gin_trgm_ops"},
    )
    op.create_index(
        "ix_venues_pending",
        "venues",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(
        "ix_venues_pending_creator",
        "venues",
        ["created_by_id"],
        unique=False,
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(
        "ix_venues_pending_point",
        "venues",
        [sa.literal_column("point(lng, lat)")],
        unique=False,
        postgresql_using="spgist",
        postgresql_where=sa.text("status = 'pending'"),
    )
    op.create_index(
        "ix_venues_point",
        "venues",
        [sa.literal_column("point(lng, lat)")],
        unique=False,
        postgresql_using="spgist",
    )
    op.create_index(
        "ix_venues_verified_point",
        "venues",
        [sa.literal_column("point(lng, lat)")],
        unique=False,
        postgresql_using="spgist",
        postgresql_where=sa.text("status = 'verified'"),
    )
    op.create_table(
        "venue_claims",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("message", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_venue_claims_user_id")),
        sa.ForeignKeyConstraint(["venue_id"], ["venues.id"], name=op.f("fk_venue_claims_venue_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_venue_claims")),
        sa.UniqueConstraint("venue_id", "user_id", name=op.f("uq_venue_claims_venue_id_user_id")),
    )
    op.create_index("ix_venue_claims_order", "venue_claims", ["created_at", "id"], unique=False)
    op.create_table(
        "venue_external_ids",
        sa.Column("external_place_id", sa.Text(), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["venue_id"], ["venues.id"], name=op.f("fk_venue_external_ids_venue_id")
        ),
        sa.PrimaryKeyConstraint("external_place_id", name=op.f("pk_venue_external_ids")),
    )
    op.create_index(
        op.f("ix_venue_external_ids_venue_id"), "venue_external_ids", ["venue_id"], unique=False
    )
    op.create_table(
        "venue_managers",
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_venue_managers_user_id")),
        sa.ForeignKeyConstraint(
            ["venue_id"], ["venues.id"], name=op.f("fk_venue_managers_venue_id")
        ),
        sa.PrimaryKeyConstraint("venue_id", "user_id", name=op.f("pk_venue_managers")),
    )
    op.create_index(op.f("ix_venue_managers_user_id"), "venue_managers", ["user_id"], unique=False)
    op.create_table(
        "venue_photos",
        sa.Column("photo_id", sa.Uuid(), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("sort_index", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["photo_id"], ["photos.id"], name=op.f("fk_venue_photos_photo_id")),
        sa.ForeignKeyConstraint(["venue_id"], ["venues.id"], name=op.f("fk_venue_photos_venue_id")),
        sa.PrimaryKeyConstraint("photo_id", name=op.f("pk_venue_photos")),
    )
    op.create_index(op.f("ix_venue_photos_venue_id"), "venue_photos", ["venue_id"], unique=False)
    op.create_table(
        "venue_reports",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("venue_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column(
            "category",
            sa.Enum(
                "closed",
                "wrong_location",
                "wrong_details",
                "duplicate",
                "inappropriate",
                "other",
                name="reportcategory",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("reason", sa.Text(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("resolved_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_venue_reports_user_id")),
        sa.ForeignKeyConstraint(
            ["venue_id"], ["venues.id"], name=op.f("fk_venue_reports_venue_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_venue_reports")),
    )
    op.create_index(
        "ix_venue_reports_open",
        "venue_reports",
        ["created_at", "id"],
        unique=False,
        postgresql_where=sa.text("resolved_at IS NULL"),
    )
    op.create_index(op.f("ix_venue_reports_venue_id"), "venue_reports", ["venue_id"], unique=False)
