"""The type-specific fields of a collateral item."""

from enum import StrEnum, auto
from typing import Annotated

from pydantic import AfterValidator, BeforeValidator, Field

from kipdee.clock import get_local_date
from kipdee.collateral.models import CollateralType
from kipdee.errors import FieldErrorCode
from kipdee.schemas import (
    ApiModel,
    DocumentNumber,
    PersonName,
    PhoneNumber,
    PositiveAmount,
    ShortText,
    create_field_error,
    validate_number_text,
)


def validate_model_year(year: int) -> int:
    if year > get_local_date().year + 1:
        raise create_field_error(FieldErrorCode.OUT_OF_RANGE)
    return year


Measurement = Annotated[float, Field(strict=True, ge=0.01, le=999_999_999)]
ModelYear = Annotated[int, Field(strict=True, ge=1950), AfterValidator(validate_model_year)]


class Metal(StrEnum):
    GOLD = auto()
    SILVER = auto()


class LandDetails(ApiModel):
    title_number: DocumentNumber
    area_square_meters: Measurement


class VehicleDetails(ApiModel):
    plate: DocumentNumber
    make: ShortText
    year: ModelYear


class MachineryDetails(ApiModel):
    model: ShortText
    serial: DocumentNumber


class GoldSilverDetails(ApiModel):
    metal: Metal
    weight_grams: Measurement


class DepositAccountDetails(ApiModel):
    bank: ShortText
    account_last4: Annotated[
        str, Field(pattern="^[0-9]{4}$"), BeforeValidator(validate_number_text)
    ]


class SalaryDetails(ApiModel):
    employer: ShortText
    monthly_salary: PositiveAmount


class ProjectDetails(ApiModel):
    name: ShortText
    expected_income: PositiveAmount


class GuarantorDetails(ApiModel):
    name: PersonName
    id_number: DocumentNumber
    phone: PhoneNumber
    relation: ShortText


CollateralDetails = (
    LandDetails
    | VehicleDetails
    | MachineryDetails
    | GoldSilverDetails
    | DepositAccountDetails
    | SalaryDetails
    | ProjectDetails
    | GuarantorDetails
)

DETAILS_MODEL_BY_TYPE: dict[CollateralType, type[CollateralDetails]] = {
    CollateralType.LAND: LandDetails,
    CollateralType.VEHICLE: VehicleDetails,
    CollateralType.MACHINERY: MachineryDetails,
    CollateralType.GOLD_SILVER: GoldSilverDetails,
    CollateralType.DEPOSIT_ACCOUNT: DepositAccountDetails,
    CollateralType.SALARY: SalaryDetails,
    CollateralType.PROJECT: ProjectDetails,
    CollateralType.GUARANTOR: GuarantorDetails,
}
