import uuid

from sqlalchemy.ext.asyncio import AsyncSession

from dev.sample_customers import store_specimen
from dev.specimens import draw_specimen
from kipdee.collateral.details import LandDetails, VehicleDetails
from kipdee.collateral.models import Collateral, CollateralType
from kipdee.collateral.schemas import LandCollateralCreate, VehicleCollateralCreate
from kipdee.collateral.service import create_collateral


async def create_sample_land(session: AsyncSession, user_id: uuid.UUID) -> Collateral:
    pages = [
        draw_specimen("Land title", ["No. 0106-0482", "Xaythany, Vientiane Capital"]),
        draw_specimen("Land survey", ["No. 0106-0482", "3,200 square metres"]),
    ]
    body = LandCollateralCreate(
        type=CollateralType.LAND,
        description="Rice field, Xaythany",
        estimated_value=180_000_000,
        details=LandDetails(title_number="0106-0482", area_square_meters=3200),
        photo_keys=[await store_specimen(session, user_id, page) for page in pages],
    )
    return await create_collateral(session, user_id, body)


async def create_sample_vehicle(session: AsyncSession, user_id: uuid.UUID) -> Collateral:
    page = draw_specimen("Vehicle registration", ["Honda Wave 110", "2022"])
    body = VehicleCollateralCreate(
        type=CollateralType.VEHICLE,
        description="Motorbike",
        estimated_value=14_000_000,
        details=VehicleDetails(plate="ກຂ 4821", make="Honda", year=2022),
        photo_keys=[await store_specimen(session, user_id, page)],
    )
    return await create_collateral(session, user_id, body)
