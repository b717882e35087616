from dataclasses import dataclass
from datetime import datetime


@dataclass(frozen=True, kw_only=True)
class MediaLink:
    key: str
    # A signed path and query, relative to the API's address.
    url: str
    expires_at: datetime
    byte_count: int


@dataclass(frozen=True, kw_only=True)
class MediaQuery:
    token: str
