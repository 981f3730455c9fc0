from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from kipdee.models import Base, Timestamp, UserId


class Media(Base):
    """A stored photo. `content_hash` is the SHA-256 of the bytes as uploaded."""

    __tablename__ = "media"
    __table_args__ = (UniqueConstraint("user_id", "content_hash"),)

    key: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UserId]
    content_hash: Mapped[str]
    uploaded_at: Mapped[Timestamp]
