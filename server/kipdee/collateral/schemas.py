import uuid
from datetime import datetime
from typing import Annotated, Literal

from pydantic import AfterValidator, Field, ValidationInfo, field_validator

from kipdee.collateral.details import (
    DETAILS_MODEL_BY_TYPE,
    CollateralDetails,
    DepositAccountDetails,
    GoldSilverDetails,
    GuarantorDetails,
    LandDetails,
    MachineryDetails,
    ProjectDetails,
    SalaryDetails,
    VehicleDetails,
)
from kipdee.collateral.models import CollateralStatus, CollateralType
from kipdee.errors import FieldErrorCode
from kipdee.media.schemas import StorageKey
from kipdee.schemas import ApiModel, PositiveAmount, ShortText, create_field_error

MAX_PHOTO_COUNT = 10


def remove_duplicates(keys: list[str]) -> list[str]:
    return list(dict.fromkeys(keys))


PhotoKeys = Annotated[
    list[StorageKey],
    Field(min_length=1, max_length=MAX_PHOTO_COUNT),
    AfterValidator(remove_duplicates),
]


class CollateralUpdate(ApiModel):
    """An omitted field keeps its value. `type` and `details` are sent together."""

    description: ShortText | None = None
    estimated_value: PositiveAmount | None = None
    photo_keys: PhotoKeys | None = None
    type: CollateralType | None = None
    details: CollateralDetails | None = Field(default=None, validate_default=True)

    @field_validator("details", mode="before")
    @classmethod
    def validate_details(cls, value: object, info: ValidationInfo) -> CollateralDetails | None:
        collateral_type = info.data.get("type")
        if collateral_type is None and value is None:
            return None
        if collateral_type is None or value is None:
            raise create_field_error(FieldErrorCode.INVALID)
        return DETAILS_MODEL_BY_TYPE[collateral_type].model_validate(value)


class CollateralCreateBase(ApiModel):
    id: uuid.UUID | None = None
    description: ShortText
    estimated_value: PositiveAmount
    photo_keys: PhotoKeys


class LockingApplicationRead(ApiModel):
    id: uuid.UUID
    reference: str


class CollateralReadBase(ApiModel):
    id: uuid.UUID
    description: str
    estimated_value: int
    photo_keys: list[str]
    status: CollateralStatus
    officer_note: str | None
    locking_applications: list[LockingApplicationRead]
    created_at: datetime
    decided_at: datetime | None


class LandCollateralCreate(CollateralCreateBase):
    type: Literal[CollateralType.LAND]
    details: LandDetails


class VehicleCollateralCreate(CollateralCreateBase):
    type: Literal[CollateralType.VEHICLE]
    details: VehicleDetails


class MachineryCollateralCreate(CollateralCreateBase):
    type: Literal[CollateralType.MACHINERY]
    details: MachineryDetails


class GoldSilverCollateralCreate(CollateralCreateBase):
    type: Literal[CollateralType.GOLD_SILVER]
    details: GoldSilverDetails


class DepositAccountCollateralCreate(CollateralCreateBase):
    type: Literal[CollateralType.DEPOSIT_ACCOUNT]
    details: DepositAccountDetails


class SalaryCollateralCreate(CollateralCreateBase):
    type: Literal[CollateralType.SALARY]
    details: SalaryDetails


class ProjectCollateralCreate(CollateralCreateBase):
    type: Literal[CollateralType.PROJECT]
    details: ProjectDetails


class GuarantorCollateralCreate(CollateralCreateBase):
    type: Literal[CollateralType.GUARANTOR]
    details: GuarantorDetails


CollateralCreate = Annotated[
    LandCollateralCreate
    | VehicleCollateralCreate
    | MachineryCollateralCreate
    | GoldSilverCollateralCreate
    | DepositAccountCollateralCreate
    | SalaryCollateralCreate
    | ProjectCollateralCreate
    | GuarantorCollateralCreate,
    Field(discriminator="type"),
]


class LandCollateralRead(CollateralReadBase):
    type: Literal[CollateralType.LAND]
    details: LandDetails


class VehicleCollateralRead(CollateralReadBase):
    type: Literal[CollateralType.VEHICLE]
    details: VehicleDetails


class MachineryCollateralRead(CollateralReadBase):
    type: Literal[CollateralType.MACHINERY]
    details: MachineryDetails


class GoldSilverCollateralRead(CollateralReadBase):
    type: Literal[CollateralType.GOLD_SILVER]
    details: GoldSilverDetails


class DepositAccountCollateralRead(CollateralReadBase):
    type: Literal[CollateralType.DEPOSIT_ACCOUNT]
    details: DepositAccountDetails


class SalaryCollateralRead(CollateralReadBase):
    type: Literal[CollateralType.SALARY]
    details: SalaryDetails


class ProjectCollateralRead(CollateralReadBase):
    type: Literal[CollateralType.PROJECT]
    details: ProjectDetails


class GuarantorCollateralRead(CollateralReadBase):
    type: Literal[CollateralType.GUARANTOR]
    details: GuarantorDetails


CollateralRead = Annotated[
    LandCollateralRead
    | VehicleCollateralRead
    | MachineryCollateralRead
    | GoldSilverCollateralRead
    | DepositAccountCollateralRead
    | SalaryCollateralRead
    | ProjectCollateralRead
    | GuarantorCollateralRead,
    Field(discriminator="type"),
]
