from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, func
from sqlalchemy.orm import Mapped, mapped_column

from greenpin.enums import BadgeCode, BadgeMetric
from greenpin.models.base import Base


class Credit(Base):
    """The private link between an account and each of its events, anonymous ones included."""

    __tablename__ = "credits"
    __table_args__ = (
        Index(None, "user_id", "metric"),
        Index(None, "user_id", "country_code"),
        Index(None, "user_id", "created_at", "event_id"),
    )

    event_id: Mapped[UUID] = mapped_column(
        ForeignKey("dump_events.id", ondelete="CASCADE"), primary_key=True
    )
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    # metric and country_code are null for a cleaning that counts towards no badge.
    metric: Mapped[BadgeMetric | None]
    country_code: Mapped[str | None]
    # A copy of the event's created_at, so that one index orders the account's activity.
    created_at: Mapped[datetime]


class BadgeAward(Base):
    __tablename__ = "badge_awards"

    user_id: Mapped[UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    badge_code: Mapped[BadgeCode] = mapped_column(primary_key=True)
    awarded_at: Mapped[datetime] = mapped_column(server_default=func.now())
