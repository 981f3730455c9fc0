from fastapi import APIRouter

from kipdee.institution.privacy_notice import PRIVACY_NOTICE
from kipdee.institution.provinces import PROVINCES
from kipdee.institution.schemas import InstitutionRead, PrivacyNoticeRead, ProvinceRead
from kipdee.settings import get_settings

router = APIRouter(tags=["institution"])


@router.get("/institution")
async def get_institution() -> InstitutionRead:
    """Return the institution's contact details and the oldest supported app version."""
    settings = get_settings()
    return InstitutionRead(
        name_lo=settings.institution_name_lo,
        name_en=settings.institution_name_en,
        address_lo=settings.institution_address_lo,
        address_en=settings.institution_address_en,
        phone=settings.institution_phone,
        email=settings.institution_email,
        minimum_app_version=settings.minimum_app_version,
        android_store_url=settings.android_store_url,
        ios_store_url=settings.ios_store_url,
    )


@router.get("/provinces")
async def list_provinces() -> list[ProvinceRead]:
    """List the provinces of Laos with their districts."""
    return PROVINCES


@router.get("/privacy-notice")
async def get_privacy_notice() -> PrivacyNoticeRead:
    """Return the current privacy notice in both languages."""
    return PRIVACY_NOTICE
