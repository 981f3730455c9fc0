import uuid
from datetime import datetime
from typing import Annotated

from pydantic import Field

from kipdee.applications.models import (
    ApplicationRejectionReason,
    ApplicationStatus,
    PurposeCategory,
    TimelineEntryKind,
)
from kipdee.products.models import ProductCategory
from kipdee.schemas import ApiModel, Apr, LongText, PositiveAmount, TermMonths

MAX_COLLATERAL_PER_APPLICATION = 10
MAX_VERSION = 2**31 - 1

CollateralIds = Annotated[list[uuid.UUID], Field(max_length=MAX_COLLATERAL_PER_APPLICATION)]


class ApplicationUpdate(ApiModel):
    """An omitted field keeps its value. Null empties an amount, term or purpose."""

    product_id: uuid.UUID | None = None
    amount: PositiveAmount | None = None
    term_months: TermMonths | None = None
    purpose_category: PurposeCategory | None = None
    purpose_text: LongText | None = None
    collateral_ids: CollateralIds | None = None


class ApplicationCreate(ApplicationUpdate):
    id: uuid.UUID | None = None
    product_id: uuid.UUID


class ApplicationSubmit(ApiModel):
    """The figures that the customer saw when they accepted the declaration."""

    version: Annotated[int, Field(strict=True, ge=1, le=MAX_VERSION)]
    max_apr: Apr


class ApprovedTerms(ApiModel):
    approved_amount: PositiveAmount
    approved_term_months: TermMonths
    approved_apr: Apr


class TimelineEntryRead(ApiModel):
    kind: TimelineEntryKind
    status: ApplicationStatus
    note: str | None
    created_at: datetime


class ApplicationSummaryRead(ApiModel):
    id: uuid.UUID
    reference: str | None
    status: ApplicationStatus
    product_name_lo: str
    product_name_en: str
    product_category: ProductCategory
    amount: int | None
    term_months: int | None
    approved_amount: int | None
    approved_term_months: int | None
    created_at: datetime
    submitted_at: datetime | None


class ApplicationRead(ApplicationSummaryRead):
    version: int
    product_id: uuid.UUID
    max_apr: Apr
    purpose_category: PurposeCategory | None
    purpose_text: str | None
    collateral_ids: list[uuid.UUID]
    approved_apr: Apr | None
    rejection_reason: ApplicationRejectionReason | None
    officer_note: str | None
    timeline: list[TimelineEntryRead]
    updated_at: datetime
