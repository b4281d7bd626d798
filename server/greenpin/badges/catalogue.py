from dataclasses import dataclass

from greenpin.enums import BadgeCode, BadgeMetric


@dataclass(frozen=True)
class Badge:
    code: BadgeCode
    metric: BadgeMetric
    threshold: int


BADGES = (
    Badge(BadgeCode.FIRST_REPORT, BadgeMetric.REPORTS, 1),
    Badge(BadgeCode.SPOTTER, BadgeMetric.REPORTS, 10),
    Badge(BadgeCode.WATCHDOG, BadgeMetric.REPORTS, 50),
    Badge(BadgeCode.FOLLOW_UP, BadgeMetric.UPDATES, 5),
    Badge(BadgeCode.CLEANER, BadgeMetric.CLEANINGS, 1),
    Badge(BadgeCode.CLEAN_SWEEP, BadgeMetric.CLEANINGS, 20),
    Badge(BadgeCode.GLOBETROTTER, BadgeMetric.COUNTRIES, 3),
)

MAX_THRESHOLD = max(badge.threshold for badge in BADGES)
