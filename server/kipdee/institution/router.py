from fastapi import APIRouter

from kipdee.institution import service
from kipdee.institution.privacy_notice import PRIVACY_NOTICE
from kipdee.institution.provinces import PROVINCES
from kipdee.institution.schemas import InstitutionRead, PrivacyNoticeRead, ProvinceRead

router = APIRouter(tags=["institution"])


@router.get("/institution")
async def get_institution() -> InstitutionRead:
    """Return the institution's contact details and the oldest supported app version."""
    return service.get_institution()


@router.get("/provinces")
async def list_provinces() -> list[ProvinceRead]:
    """List the provinces of Laos with their districts."""
    return PROVINCES


@router.get("/privacy-notice")
async def get_privacy_notice() -> PrivacyNoticeRead:
    """Return the current privacy notice in both languages."""
    return PRIVACY_NOTICE
