"""All database tables."""

from greenpin.models.accounts import LoginCounter, ResetCode, User
from greenpin.models.badges import BadgeAward, Credit
from greenpin.models.base import Base
from greenpin.models.dumps import ActionReceipt, Dump, DumpEvent, Photo
from greenpin.models.mail import OutboxMail
from greenpin.models.maps import CountryArea, MapCell
from greenpin.models.moderation import Flag

__all__ = [
    "ActionReceipt",
    "BadgeAward",
    "Base",
    "CountryArea",
    "Credit",
    "Dump",
    "DumpEvent",
    "Flag",
    "LoginCounter",
    "MapCell",
    "OutboxMail",
    "Photo",
    "ResetCode",
    "User",
]
