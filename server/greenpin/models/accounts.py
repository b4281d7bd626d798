from datetime import datetime
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, UniqueConstraint, func
from sqlalchemy.orm import Mapped, mapped_column

from greenpin.enums import AuthProvider
from greenpin.models.base import Base


class User(Base):
    __tablename__ = "users"
    __table_args__ = (UniqueConstraint("auth_provider", "email"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    email: Mapped[str | None]
    display_name: Mapped[str]
    auth_provider: Mapped[AuthProvider]
    password_hash: Mapped[str | None]
    facebook_id: Mapped[str | None] = mapped_column(unique=True)
    locale: Mapped[str]
    # Session tokens carry this value; incrementing it revokes all of them.
    token_version: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
    banned_at: Mapped[datetime | None]


class ResetCode(Base):
    """A password reset code. The row outlives the code because the daily limit counts it."""

    __tablename__ = "reset_codes"

    id: Mapped[UUID] = mapped_column(primary_key=True, default=uuid4)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"), index=True)
    # Null once the code has been used or replaced.
    code_hash: Mapped[bytes | None]
    attempt_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class LoginCounter(Base):
    """The sign-in attempts for one e-mail address since its last success, in a fixed window."""

    __tablename__ = "login_counters"

    email_hash: Mapped[bytes] = mapped_column(primary_key=True)
    attempt_count: Mapped[int]
    expires_at: Mapped[datetime]
