"""All database tables."""

from greenpin.models.accounts import User
from greenpin.models.badges import BadgeAward, Credit
from greenpin.models.base import Base
from greenpin.models.dumps import ActionReceipt, Dump, DumpEvent, Photo
from greenpin.models.maps import CountryArea, MapCell

__all__ = [
    "ActionReceipt",
    "BadgeAward",
    "Base",
    "CountryArea",
    "Credit",
    "Dump",
    "DumpEvent",
    "MapCell",
    "Photo",
    "User",
]
