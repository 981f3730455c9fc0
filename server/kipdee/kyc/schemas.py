import uuid
from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated, Literal, Self

from pydantic import Field, model_validator

from kipdee.kyc.models import DocumentType, KycKind, KycRejectionReason, KycStatus
from kipdee.media.schemas import StorageKey
from kipdee.schemas import (
    Amount,
    ApiModel,
    CalendarDate,
    DocumentNumber,
    PersonName,
    PhoneNumber,
    ShortText,
)


class Gender(StrEnum):
    FEMALE = auto()
    MALE = auto()
    OTHER = auto()


class MaritalStatus(StrEnum):
    SINGLE = auto()
    MARRIED = auto()
    DIVORCED = auto()
    WIDOWED = auto()


class Occupation(StrEnum):
    FARMER = auto()
    TRADER = auto()
    CIVIL_SERVANT = auto()
    PRIVATE_EMPLOYEE = auto()
    LABOURER = auto()
    BUSINESS_OWNER = auto()
    SELF_EMPLOYED = auto()
    TEACHER = auto()
    STUDENT = auto()
    HOMEMAKER = auto()
    RETIRED = auto()
    OTHER = auto()


class BusinessType(StrEnum):
    AGRICULTURE = auto()
    LIVESTOCK = auto()
    TRADE = auto()
    SERVICES = auto()
    MANUFACTURING = auto()
    CONSTRUCTION = auto()
    TRANSPORT = auto()
    OTHER = auto()


class Address(ApiModel):
    """`province` and `district` are codes from `GET /provinces`."""

    province: Annotated[str, Field(pattern="^[0-9]{2}$")]
    district: Annotated[str, Field(pattern="^[0-9]{4}$")]
    village: ShortText


class IndividualFields(ApiModel):
    full_name: PersonName
    date_of_birth: CalendarDate
    gender: Gender
    marital_status: MaritalStatus
    address: Address
    occupation: Occupation
    monthly_income: Amount
    contact_phone: PhoneNumber | None = None

    @property
    def names(self) -> list[str]:
        return [self.full_name]


class BusinessFields(ApiModel):
    business_name: ShortText
    registration_number: DocumentNumber
    business_type: BusinessType
    address: Address
    owner_name: PersonName
    phone: PhoneNumber
    monthly_revenue: Amount

    @property
    def names(self) -> list[str]:
        return [self.business_name, self.owner_name]


class IdDocumentFields(ApiModel):
    doc_type: DocumentType
    number: DocumentNumber
    issue_date: CalendarDate
    expiry_date: CalendarDate | None = None
    front_key: StorageKey
    back_key: StorageKey | None = None

    @model_validator(mode="after")
    def discard_passport_back_key(self) -> Self:
        """A form can still hold the back of the document type that was selected before."""
        if self.doc_type is DocumentType.PASSPORT:
            self.back_key = None
        return self

    @property
    def photo_keys(self) -> list[str]:
        return [key for key in (self.front_key, self.back_key) if key]


class IndividualKycUpdate(ApiModel):
    kind: Literal[KycKind.INDIVIDUAL]
    fields: IndividualFields
    document: IdDocumentFields


class BusinessKycUpdate(ApiModel):
    kind: Literal[KycKind.BUSINESS]
    fields: BusinessFields
    document: IdDocumentFields


class KycReviewState(ApiModel):
    id: uuid.UUID
    status: KycStatus
    rejection_reason: KycRejectionReason | None
    officer_note: str | None
    submitted_at: datetime | None
    decided_at: datetime | None


class IndividualKycRead(IndividualKycUpdate, KycReviewState):
    pass


class BusinessKycRead(BusinessKycUpdate, KycReviewState):
    pass


KycUpdate = Annotated[IndividualKycUpdate | BusinessKycUpdate, Field(discriminator="kind")]
KycRead = Annotated[IndividualKycRead | BusinessKycRead, Field(discriminator="kind")]
