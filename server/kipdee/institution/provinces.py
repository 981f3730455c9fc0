"""Provinces and districts of Laos.

The names are adapted from the Laos Administrative Divisions Dataset
(https://github.com/open-admin-data/laos-administrative-divisions), © 2026 jakkrapongt, licensed
under CC BY 4.0 (https://creativecommons.org/licenses/by/4.0/). This copy is modified: it adds
numeric codes, corrects some spellings and moves four districts to another province.
"""

from pathlib import Path

from pydantic import TypeAdapter

from kipdee.institution.schemas import DistrictRead, ProvinceRead

PROVINCES = TypeAdapter(list[ProvinceRead]).validate_json(
    Path(__file__).with_name("provinces.json").read_bytes()
)


def find_province(province_code: str) -> ProvinceRead | None:
    return next((province for province in PROVINCES if province.code == province_code), None)


def find_district(province_code: str, district_code: str) -> DistrictRead | None:
    province = find_province(province_code)
    districts = province.districts if province else []
    return next((district for district in districts if district.code == district_code), None)
