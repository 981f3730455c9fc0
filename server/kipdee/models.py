"""The declarative base and the column types that the tables share."""

import base64
import hashlib
import uuid
from collections.abc import Mapping
from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from typing import Annotated, Any, ClassVar

from cryptography.fernet import Fernet
from sqlalchemy import (
    BigInteger,
    CheckConstraint,
    DateTime,
    Dialect,
    Enum,
    ForeignKey,
    MetaData,
    Numeric,
    Text,
    TypeDecorator,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import DeclarativeBase, Mapped, declared_attr, mapped_column
from sqlalchemy.orm.attributes import flag_modified

from kipdee.clock import get_current_time
from kipdee.schemas import MAX_AMOUNT
from kipdee.settings import get_settings

UuidPrimaryKey = Annotated[uuid.UUID, mapped_column(primary_key=True, default=uuid.uuid4)]
SerialPrimaryKey = Annotated[int, mapped_column(BigInteger, primary_key=True)]
UserId = Annotated[uuid.UUID, mapped_column(ForeignKey("users.id"))]
Timestamp = Annotated[datetime, mapped_column(default=get_current_time)]
Money = Annotated[int, mapped_column(BigInteger)]
JsonObject = dict[str, Any]


class Base(DeclarativeBase):
    metadata = MetaData(
        naming_convention={
            "pk": "pk_%(table_name)s",
            "fk": "fk_%(table_name)s_%(column_0_name)s",
            "ix": "ix_%(table_name)s_%(column_0_N_name)s",
            "uq": "uq_%(table_name)s_%(column_0_N_name)s",
            "ck": "ck_%(table_name)s_%(constraint_name)s",
        }
    )
    type_annotation_map: ClassVar = {
        str: Text,
        datetime: DateTime(timezone=True),
        Decimal: Numeric(5, 2),
        JsonObject: JSONB,
        StrEnum: Enum(StrEnum, values_callable=lambda enum: [member.value for member in enum]),
    }

    def assign_values(self, values: Mapping[str, object]) -> None:
        for name, value in values.items():
            setattr(self, name, value)


class Versioned:
    """Adds `version`, which SQLAlchemy increments with every UPDATE of the row."""

    version: Mapped[int] = mapped_column()
    updated_at: Mapped[Timestamp] = mapped_column(onupdate=get_current_time)

    @declared_attr.directive
    @classmethod
    def __mapper_args__(cls) -> dict[str, object]:
        return {"version_id_col": cls.version}

    def mark_updated(self) -> None:
        """Increment `version` even if only a related row has changed."""
        self.updated_at = get_current_time()
        flag_modified(self, "updated_at")


def create_amount_constraint(column_name: str) -> CheckConstraint:
    return CheckConstraint(f"{column_name} BETWEEN 1 AND {MAX_AMOUNT}", name=f"{column_name}_range")


def create_cipher() -> Fernet:
    digest = hashlib.sha256(get_settings().encryption_key.get_secret_value().encode()).digest()
    return Fernet(base64.urlsafe_b64encode(digest))


class EncryptedText(TypeDecorator[str]):
    """Text that PostgreSQL holds only as ciphertext under `ENCRYPTION_KEY`."""

    impl = Text
    cache_ok = True

    def process_bind_param(self, value: str | None, dialect: Dialect) -> str | None:
        return None if value is None else create_cipher().encrypt(value.encode()).decode()

    def process_result_value(self, value: str | None, dialect: Dialect) -> str | None:
        return None if value is None else create_cipher().decrypt(value).decode()
