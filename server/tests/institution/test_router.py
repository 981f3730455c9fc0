import pytest

from kipdee.settings import get_settings


async def test_institution_comes_from_the_settings(client):
    settings = get_settings()

    response = await client.get("/institution")

    assert response.json() == {
        "nameLo": settings.institution_name_lo,
        "nameEn": settings.institution_name_en,
        "addressLo": settings.institution_address_lo,
        "addressEn": settings.institution_address_en,
        "phone": settings.institution_phone,
        "email": settings.institution_email,
        "minimumAppVersion": settings.minimum_app_version,
        "androidStoreUrl": settings.android_store_url,
        "iosStoreUrl": settings.ios_store_url,
    }


async def test_all_18_provinces_have_districts(client):
    provinces = (await client.get("/provinces")).json()

    assert len({province["code"] for province in provinces if province["districts"]}) == 18


async def test_district_codes_are_unique(client):
    provinces = (await client.get("/provinces")).json()

    codes = [district["code"] for province in provinces for district in province["districts"]]
    assert len(set(codes)) == len(codes)


async def test_privacy_notice_has_as_many_sections_in_lao_as_in_english(client):
    notice = (await client.get("/privacy-notice")).json()

    assert len(notice["lo"]) == len(notice["en"])


@pytest.mark.parametrize(
    "statement", ["is encrypted", "do not sell", "stay on your phone", "no ads", "10 years"]
)
async def test_privacy_notice_makes_each_required_statement(client, statement):
    notice = (await client.get("/privacy-notice")).json()

    assert statement in " ".join(section["body"] for section in notice["en"])
