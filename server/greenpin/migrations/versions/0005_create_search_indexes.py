"""Create search indexes."""

import sqlalchemy as sa
from alembic import op

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS cube")
    # Lets a GiST index include the text column country_code.
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gist")
    unit_vector = sa.Computed(
        "ARRAY[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)]", persisted=True
    )
    op.add_column(
        "dumps", sa.Column("unit_vector", sa.ARRAY(sa.Double()), unit_vector, nullable=False)
    )
    op.create_index(
        "ix_dumps_unit_vector",
        "dumps",
        [sa.text("cube(unit_vector)"), "country_code", "location"],
        postgresql_using="gist",
    )
    op.create_index("ix_dumps_types", "dumps", ["types"], postgresql_using="gin")
    op.create_index(
        "ix_dumps_country_code_created_at_id", "dumps", ["country_code", "created_at", "id"]
    )
