"""Photo URLs, relative to the API's address."""


def build_photo_url(storage_key: str) -> str:
    return f"/photos/{storage_key}"


def build_thumbnail_url(storage_key: str) -> str:
    return f"{build_photo_url(storage_key)}/thumbnail"
