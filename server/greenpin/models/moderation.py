from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from greenpin.models.base import Base


class Flag(Base):
    """One caller's request that an operator review an event."""

    __tablename__ = "flags"

    event_id: Mapped[UUID] = mapped_column(
        ForeignKey("dump_events.id", ondelete="CASCADE"), primary_key=True
    )
    # A keyed hash of the caller and the event: it detects a repeat, and links no two flags.
    reporter_hash: Mapped[bytes] = mapped_column(primary_key=True)
    reason: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    dismissed_at: Mapped[datetime | None]
