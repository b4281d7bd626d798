"""Create the map's aggregate table and fill it from the existing dumps."""

import sqlalchemy as sa
from alembic import op

revision = "0002"
down_revision = "0001"


def upgrade() -> None:
    op.create_table(
        "map_cells",
        sa.Column("zoom", sa.SmallInteger(), nullable=False),
        sa.Column("cell_x", sa.Integer(), nullable=False),
        sa.Column("cell_y", sa.Integer(), nullable=False),
        sa.Column("status", sa.String(20), nullable=False),
        sa.Column("dump_count", sa.Integer(), nullable=False),
        sa.Column("lat_sum", sa.BigInteger(), nullable=False),
        sa.Column("lng_sum", sa.BigInteger(), nullable=False),
        sa.PrimaryKeyConstraint("zoom", "cell_x", "cell_y", "status", name="pk_map_cells"),
    )
    op.execute("""
        INSERT INTO map_cells (zoom, cell_x, cell_y, status, dump_count, lat_sum, lng_sum)
        SELECT zoom, cell_x >> (13 - zoom), cell_y >> (13 - zoom), status, count(*),
               sum(round(lat * 1e7)::bigint), sum(round(lng * 1e7)::bigint)
        FROM dumps, generate_series(0, 13) AS zoom
        GROUP BY 1, 2, 3, 4
        ORDER BY 1, 2, 3, 4
    """)
