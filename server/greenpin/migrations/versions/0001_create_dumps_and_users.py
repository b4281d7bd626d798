"""Create dumps and users."""

import sqlalchemy as sa
from alembic import op
from geoalchemy2 import Geometry
from sqlalchemy.dialects import postgresql

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS postgis")
    op.create_table(
        "action_receipts",
        sa.Column("local_id", sa.Uuid(), nullable=False),
        sa.Column("is_create", sa.Boolean(), nullable=False),
        sa.Column("dump_id", sa.Uuid(), nullable=False),
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("merged", sa.Boolean(), nullable=False),
        sa.Column("awarded_badges", postgresql.ARRAY(sa.String(20)), nullable=False),
        sa.Column("received_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("caller_hash", sa.LargeBinary(), nullable=True),
        sa.PrimaryKeyConstraint("local_id", name="pk_action_receipts"),
        sa.UniqueConstraint("event_id", name="uq_action_receipts_event_id"),
    )
    op.create_index(
        "ix_action_receipts_caller_hash_received_at",
        "action_receipts",
        ["caller_hash", "received_at"],
        postgresql_where=sa.text("caller_hash IS NOT NULL"),
    )
    op.create_table(
        "country_areas",
        sa.Column("id", sa.Integer(), nullable=False),
        sa.Column("country_code", sa.Text(), nullable=False),
        sa.Column("priority", sa.Integer(), nullable=False),
        sa.Column("area", Geometry(srid=4326, spatial_index=False), nullable=False),
        sa.PrimaryKeyConstraint("id", name="pk_country_areas"),
    )
    op.create_index("ix_country_areas_area", "country_areas", ["area"], postgresql_using="gist")
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("display_name", sa.Text(), nullable=False),
        sa.Column("auth_provider", sa.String(20), nullable=False),
        sa.Column("password_hash", sa.Text(), nullable=True),
        sa.Column("facebook_id", sa.Text(), nullable=True),
        sa.Column("locale", sa.Text(), nullable=False),
        sa.Column("token_version", sa.Integer(), nullable=False),
        sa.Column(
            "created_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.Column("banned_at", sa.DateTime(timezone=True), nullable=True),
        sa.PrimaryKeyConstraint("id", name="pk_users"),
        sa.UniqueConstraint("auth_provider", "email", name="uq_users_auth_provider_email"),
        sa.UniqueConstraint("facebook_id", name="uq_users_facebook_id"),
    )
    op.create_table(
        "badge_awards",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("badge_code", sa.String(20), nullable=False),
        sa.Column(
            "awarded_at",
            sa.DateTime(timezone=True),
            server_default=sa.text("now()"),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name="fk_badge_awards_user_id", ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "badge_code", name="pk_badge_awards"),
    )
    op.create_table(
        "dumps",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column(
            "location",
            Geometry(geometry_type="POINT", srid=4326, spatial_index=False),
            sa.Computed("ST_SetSRID(ST_MakePoint(lng, lat), 4326)", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "cell_x",
            sa.Integer(),
            sa.Computed("least(floor((lng + 180) / 360 * 65536), 65535)::integer", persisted=True),
            nullable=False,
        ),
        sa.Column(
            "cell_y",
            sa.Integer(),
            sa.Computed(
                "greatest(least(floor((1 - asinh(tan(radians(lat))) / pi()) / 2 * 65536), "
                "65535), 0)::integer",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column("accuracy_m", sa.Double(), nullable=True),
        sa.Column("place_name", sa.Text(), nullable=True),
        sa.Column("country_code", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("updated_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("status", sa.String(20), nullable=False),
        sa.Column("size", sa.String(20), nullable=False),
        sa.Column("types", postgresql.ARRAY(sa.String(20)), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("created_by", sa.Uuid(), nullable=True),
        sa.Column("anonymous", sa.Boolean(), nullable=False),
        sa.Column("last_event_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("cleaned_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("cover_storage_key", sa.Text(), nullable=True),
        sa.ForeignKeyConstraint(["created_by"], ["users.id"], name="fk_dumps_created_by"),
        sa.PrimaryKeyConstraint("id", name="pk_dumps"),
    )
    op.create_index(
        "ix_dumps_cell_x_cell_y",
        "dumps",
        ["cell_x", "cell_y"],
        postgresql_include=["lat", "lng", "status", "id"],
    )
    op.create_index("ix_dumps_created_at_id", "dumps", ["created_at", "id"])
    op.create_index("ix_dumps_created_by", "dumps", ["created_by"])
    op.create_index(
        "ix_dumps_geography",
        "dumps",
        [sa.literal_column("geography(location)")],
        postgresql_using="gist",
    )
    op.create_index(
        "ix_dumps_lat_lng", "dumps", ["lat", "lng"], postgresql_include=["status", "id"]
    )
    op.create_index("ix_dumps_location", "dumps", ["location"], postgresql_using="gist")
    op.create_index("ix_dumps_updated_at", "dumps", ["updated_at"])
    op.create_table(
        "dump_events",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("dump_id", sa.Uuid(), nullable=False),
        sa.Column("kind", sa.String(20), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=True),
        sa.Column("anonymous", sa.Boolean(), nullable=False),
        sa.Column("note", sa.Text(), nullable=True),
        sa.Column("size", sa.String(20), nullable=True),
        sa.Column("types", postgresql.ARRAY(sa.String(20)), nullable=True),
        sa.Column("cover_storage_key", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("sequence_number", sa.Integer(), nullable=False),
        sa.ForeignKeyConstraint(["dump_id"], ["dumps.id"], name="fk_dump_events_dump_id"),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name="fk_dump_events_user_id"),
        sa.PrimaryKeyConstraint("id", name="pk_dump_events"),
    )
    op.create_index("ix_dump_events_dump_id", "dump_events", ["dump_id"])
    op.create_index("ix_dump_events_user_id", "dump_events", ["user_id"])
    op.create_table(
        "credits",
        sa.Column("event_id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("metric", sa.String(20), nullable=True),
        sa.Column("country_code", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["event_id"], ["dump_events.id"], name="fk_credits_event_id", ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name="fk_credits_user_id", ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("event_id", name="pk_credits"),
    )
    op.create_index("ix_credits_user_id_country_code", "credits", ["user_id", "country_code"])
    op.create_index(
        "ix_credits_user_id_created_at_event_id", "credits", ["user_id", "created_at", "event_id"]
    )
    op.create_index("ix_credits_user_id_metric", "credits", ["user_id", "metric"])
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("storage_key", sa.Text(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("dump_id", sa.Uuid(), nullable=True),
        sa.Column("event_id", sa.Uuid(), nullable=True),
        sa.Column("sort_index", sa.Integer(), nullable=True),
        sa.Column("taken_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("uploader_hash", sa.LargeBinary(), nullable=True),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=True),
        sa.ForeignKeyConstraint(["dump_id"], ["dumps.id"], name="fk_photos_dump_id"),
        sa.ForeignKeyConstraint(["event_id"], ["dump_events.id"], name="fk_photos_event_id"),
        sa.PrimaryKeyConstraint("id", name="pk_photos"),
        sa.UniqueConstraint("storage_key", name="uq_photos_storage_key"),
    )
    op.create_index("ix_photos_dump_id", "photos", ["dump_id"])
    op.create_index("ix_photos_event_id", "photos", ["event_id"])
    op.create_index(
        "ix_photos_expires_at",
        "photos",
        ["expires_at"],
        postgresql_where=sa.text("expires_at IS NOT NULL"),
    )
