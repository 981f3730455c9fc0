from typing import Annotated

from pydantic import StringConstraints

from kipdee.schemas import ApiModel

StorageKey = Annotated[str, StringConstraints(pattern="^[0-9a-f]{32}$")]


class MediaKeyRead(ApiModel):
    key: StorageKey


class MediaUrlsRead(ApiModel):
    """Signed URLs, relative to the API's base URL, that last 5 minutes."""

    url: str
    thumbnail_url: str
