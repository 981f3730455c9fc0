import re
from typing import get_args

import pytest
from babel.messages.extract import extract_from_dir
from babel.messages.frontend import parse_mapping_cfg
from babel.messages.pofile import read_po
from sqlalchemy import Enum

from kipdee.auth.models import ChallengePurpose
from kipdee.collateral.details import DETAILS_MODEL_BY_TYPE, Metal
from kipdee.console.i18n import LAO_CATALOGUE_PATH
from kipdee.console.labels import LABELS
from kipdee.console.queries.applications import ApplicationFilter
from kipdee.kyc.schemas import BusinessType, Gender, MaritalStatus, Occupation
from kipdee.models import Base
from tests.support.console import get_page_text

LOCALES_DIRECTORY = LAO_CATALOGUE_PATH.parents[2]
JSON_ENUMS = {BusinessType, Gender, MaritalStatus, Metal, Occupation}
LAO_LETTER = re.compile("[\u0e80-\u0eff]")
PLACEHOLDER = re.compile(r"%\(\w+\)s")


def get_singular(text):
    return text if isinstance(text, str) else text[0]


@pytest.fixture(scope="module")
def lao_by_english():
    with LAO_CATALOGUE_PATH.open("rb") as file:
        messages = [message for message in read_po(file) if message.id and not message.fuzzy]
    return {get_singular(message.id): get_singular(message.string) for message in messages}


def test_catalogue_holds_exactly_the_messages_in_the_source(lao_by_english):
    with (LOCALES_DIRECTORY / "babel.cfg").open() as file:
        extracted = extract_from_dir(LOCALES_DIRECTORY.parent, *parse_mapping_cfg(file))

    assert {get_singular(message) for _, _, message, _, _ in extracted} == set(lao_by_english)


def test_every_message_has_a_lao_translation(lao_by_english):
    assert [english for english, lao in lao_by_english.items() if not LAO_LETTER.search(lao)] == []


def test_every_translation_keeps_its_placeholders(lao_by_english):
    for english, lao in lao_by_english.items():
        assert set(PLACEHOLDER.findall(lao)) == set(PLACEHOLDER.findall(english)), english


def test_every_enum_value_and_collateral_detail_has_a_label():
    columns = [column for table in Base.metadata.sorted_tables for column in table.columns]
    column_enums = {column.type.enum_class for column in columns if isinstance(column.type, Enum)}
    enums = (column_enums - {ChallengePurpose}) | JSON_ENUMS
    values = {member.value for enum in enums for member in enum}
    details = {name for model in DETAILS_MODEL_BY_TYPE.values() for name in model.model_fields}

    assert set(LABELS) == values | details | set(get_args(ApplicationFilter))


@pytest.mark.parametrize(
    ("header", "expected_language"), [("en-GB,en", "en"), ("th", "lo"), ("", "lo")]
)
async def test_first_language_is_lao_unless_the_browser_is_english(
    anonymous_client, header, expected_language
):
    response = await anonymous_client.get("/sign-in", headers={"Accept-Language": header})

    assert f'<html lang="{expected_language}">' in response.text


async def test_lao_page_shows_lao_month_names(approved_customer, officer):
    response = await officer.get(f"/customers/{approved_customer.user_id}?lang=lo")

    assert "15 ພຶດສະພາ 1990" in get_page_text(response)
