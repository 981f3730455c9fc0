from decimal import Decimal
from enum import StrEnum, auto

from sqlalchemy import CheckConstraint
from sqlalchemy.orm import Mapped

from kipdee.models import (
    Base,
    Money,
    Timestamp,
    UuidPrimaryKey,
    Versioned,
    create_amount_constraint,
)


class ProductCategory(StrEnum):
    BUSINESS = auto()
    AGRICULTURE = auto()
    SALARY = auto()
    EDUCATION = auto()
    HOUSING = auto()
    VEHICLE = auto()
    OTHER = auto()


class LoanProduct(Versioned, Base):
    __tablename__ = "loan_products"
    __table_args__ = (
        create_amount_constraint("min_amount"),
        create_amount_constraint("max_amount"),
        CheckConstraint("min_term_months >= 1", name="min_term_months_range"),
        CheckConstraint("max_apr >= 0", name="max_apr_range"),
        CheckConstraint(
            "example_amount BETWEEN min_amount AND max_amount", name="example_amount_range"
        ),
        CheckConstraint(
            "example_term BETWEEN min_term_months AND max_term_months", name="example_term_range"
        ),
        CheckConstraint(
            "example_total = example_monthly * example_term + example_fees", name="example_total"
        ),
    )

    id: Mapped[UuidPrimaryKey]
    name_lo: Mapped[str]
    name_en: Mapped[str]
    category: Mapped[ProductCategory]
    min_amount: Mapped[Money]
    max_amount: Mapped[Money]
    min_term_months: Mapped[int]
    max_term_months: Mapped[int]
    max_apr: Mapped[Decimal]
    example_amount: Mapped[Money]
    example_term: Mapped[int]
    example_monthly: Mapped[Money]
    example_fees: Mapped[Money]
    example_total: Mapped[Money]
    active: Mapped[bool]
    created_at: Mapped[Timestamp]
