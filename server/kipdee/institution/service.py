from kipdee.institution.schemas import InstitutionRead
from kipdee.settings import get_settings


def get_institution() -> InstitutionRead:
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
