from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Identity, UniqueConstraint, func
from sqlalchemy.orm import Mapped, mapped_column

from greenpin.models.base import Base


class Flag(Base):
    """One caller's request that an operator review an event."""

    __tablename__ = "flags"
    __table_args__ = (UniqueConstraint("event_id", "reporter_hash"),)

    id: Mapped[int] = mapped_column(Identity(), primary_key=True)
    event_id: Mapped[UUID] = mapped_column(ForeignKey("dump_events.id", ondelete="CASCADE"))
    # A keyed hash of the caller and the event: it detects a repeat, and links no two flags.
    # It is erased after 24 hours.
    reporter_hash: Mapped[bytes | None]
    reason: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    dismissed_at: Mapped[datetime | None]
