"""The feed's static resources: its discovery document and its one service."""

from pydantic import JsonValue

from greenpin.config import Settings
from greenpin.errors import ApiError
from greenpin.open311.responses import MEDIA_TYPES

FEED_PATH = "/open311/v2"
# Clients reload the resources of this module when CHANGESET changes, so update it with them.
CHANGESET = "2027-01-08T00:00:00Z"

SERVICE_CODE = "illegal-dump"
SERVICE_NAME = "Illegal dump"
SERVICE: JsonValue = {
    "service_code": SERVICE_CODE,
    "service_name": SERVICE_NAME,
    "description": "Illegally dumped waste, reported by the public in the Greenpin app.",
    "metadata": False,
    "type": "realtime",
    "keywords": "dumping,fly-tipping,litter,waste",
    "group": "sanitation",
}


def build_discovery(settings: Settings) -> JsonValue:
    return {
        "changeset": CHANGESET,
        "contact": f"Write to {settings.support_email}",
        "key_service": "This feed is read-only and needs no API key.",
        "endpoints": [
            {
                "specification": "http://wiki.open311.org/GeoReport_v2",
                "url": settings.public_url + FEED_PATH,
                "changeset": CHANGESET,
                "type": "production",
                "formats": list(MEDIA_TYPES.values()),
            }
        ],
    }


def check_service_code(service_code: str) -> None:
    if service_code.lower() != SERVICE_CODE:
        message = f"service_code must be {SERVICE_CODE}, received {service_code!r:.40}"
        raise ApiError(404, "not_found", message)
