from kipdee.schemas import ApiModel


class InstitutionRead(ApiModel):
    name_lo: str
    name_en: str
    address_lo: str
    address_en: str
    phone: str
    email: str
    minimum_app_version: str
    android_store_url: str
    ios_store_url: str | None


class DistrictRead(ApiModel):
    code: str
    name_lo: str
    name_en: str


class ProvinceRead(ApiModel):
    code: str
    name_lo: str
    name_en: str
    districts: list[DistrictRead]


class PrivacySectionRead(ApiModel):
    title: str
    body: str


class PrivacyNoticeRead(ApiModel):
    version: str
    lo: list[PrivacySectionRead]
    en: list[PrivacySectionRead]
