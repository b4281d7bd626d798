from greenpin.schemas import ApiModel


class UploadedPhoto(ApiModel):
    storage_key: str
    width: int
    height: int


class EventPhoto(ApiModel):
    url: str
    thumbnail_url: str
    width: int
    height: int
