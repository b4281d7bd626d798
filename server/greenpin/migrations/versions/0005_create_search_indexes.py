"""Create search indexes."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    # Lets a GiST index include the text column country_code.
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gist")
    geography = sa.text("geography(location)")
    op.drop_index("ix_dumps_location")
    op.create_index(
        "ix_dumps_location_geography", "dumps", ["location", geography], postgresql_using="gist"
    )
    op.create_index(
        "ix_dumps_country_code_geography",
        "dumps",
        ["country_code", geography],
        postgresql_using="gist",
    )
    op.create_index(
        "ix_dumps_country_code_created_at_id", "dumps", ["country_code", "created_at", "id"]
    )
