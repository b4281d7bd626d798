"""Give flags an id, so that reporter_hash can be erased."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.add_column("flags", sa.Column("id", sa.Integer(), sa.Identity(), nullable=False))
    op.drop_constraint("pk_flags", "flags")
    op.create_primary_key("pk_flags", "flags", ["id"])
    op.alter_column("flags", "reporter_hash", nullable=True)
    op.create_unique_constraint(
        "uq_flags_event_id_reporter_hash", "flags", ["event_id", "reporter_hash"]
    )
