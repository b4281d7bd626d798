"""Closed value sets shared by the models and the API schemas."""

from enum import StrEnum, auto


class DumpStatus(StrEnum):
    REPORTED = auto()
    CLEANED = auto()


class DumpSize(StrEnum):
    """In ascending order of volume."""

    HANDFUL = auto()
    BAG = auto()
    WHEELBARROW = auto()
    CAR = auto()


class WasteType(StrEnum):
    PLASTIC = auto()
    CONSTRUCTION = auto()
    HOUSEHOLD = auto()
    METAL = auto()
    GLASS = auto()
    ELECTRONICS = auto()
    ORGANIC = auto()
    HAZARDOUS = auto()
    OTHER = auto()


class EventKind(StrEnum):
    CREATED = auto()
    UPDATE = auto()
    CLEANED = auto()


class AuthProvider(StrEnum):
    EMAIL = auto()
    FACEBOOK = auto()


class BadgeMetric(StrEnum):
    REPORTS = auto()
    UPDATES = auto()
    CLEANINGS = auto()
    COUNTRIES = auto()


class BadgeCode(StrEnum):
    FIRST_REPORT = auto()
    SPOTTER = auto()
    WATCHDOG = auto()
    FOLLOW_UP = auto()
    CLEANER = auto()
    CLEAN_SWEEP = auto()
    GLOBETROTTER = auto()
