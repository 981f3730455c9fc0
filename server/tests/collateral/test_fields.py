import pytest

from kipdee.clock import get_local_date
from kipdee.collateral.models import CollateralType
from tests.support.collateral import (
    DETAILS_BY_TYPE,
    create_collateral_body,
    patch_collateral,
    post_collateral,
    reload_collateral,
)
from tests.support.photos import upload_photo
from tests.support.responses import get_error, get_field_errors


@pytest.mark.parametrize("collateral_type", CollateralType)
async def test_create_stores_an_unverified_item_of_each_type(customer, collateral_type):
    body = await create_collateral_body(customer, collateral_type)

    response = await customer.post("/collateral", json=body)

    item = await reload_collateral(customer, response.json())
    assert item.items() >= (body | {"status": "unverified"}).items()


@pytest.mark.parametrize("collateral_type", CollateralType)
async def test_create_requires_every_detail_of_the_type(customer, collateral_type):
    body = await create_collateral_body(customer, collateral_type) | {"details": {}}

    response = await customer.post("/collateral", json=body)

    assert get_field_errors(response) == dict.fromkeys(DETAILS_BY_TYPE[collateral_type], "required")


@pytest.mark.parametrize(
    ("collateral_type", "field_name", "value", "expected_code"),
    [
        ("land", "areaSquareMeters", 0, "out_of_range"),
        ("land", "areaSquareMeters", "3.200", "invalid"),
        ("land", "titleNumber", "1" * 33, "too_long"),
        ("vehicle", "year", 1949, "out_of_range"),
        ("vehicle", "year", 2565, "out_of_range"),
        ("machinery", "serial", " ", "too_short"),
        ("gold_silver", "metal", "copper", "invalid"),
        ("gold_silver", "weightGrams", -1, "out_of_range"),
        ("deposit_account", "accountLast4", "123", "invalid"),
        ("deposit_account", "accountLast4", "0101200004821", "invalid"),
        ("salary", "monthlySalary", 0, "out_of_range"),
        ("project", "expectedIncome", 1_000_000_000_000, "out_of_range"),
        ("guarantor", "name", "123", "invalid_name"),
        ("guarantor", "phone", "12345", "invalid_phone"),
    ],
)
async def test_create_refuses_an_invalid_detail(
    customer, collateral_type, field_name, value, expected_code
):
    response = await post_collateral(customer, collateral_type, details={field_name: value})

    assert get_field_errors(response) == {field_name: expected_code}


@pytest.mark.parametrize(("year_offset", "expected_status"), [(1, 201), (2, 422)])
async def test_vehicle_year_is_at_most_next_year(customer, year_offset, expected_status):
    year = get_local_date().year + year_offset

    response = await post_collateral(customer, "vehicle", details={"year": year})

    assert response.status_code == expected_status


@pytest.mark.parametrize(
    ("collateral_type", "field_name", "value", "expected"),
    [
        ("deposit_account", "accountLast4", "໔໘໒໑", "4821"),
        ("vehicle", "plate", " ກຂ\u200b  ໔໘໒໑ ", "ກຂ 4821"),
        ("guarantor", "phone", "020 5555 1234", "+8562055551234"),
    ],
)
async def test_create_normalizes_a_typed_detail(
    customer, collateral_type, field_name, value, expected
):
    response = await post_collateral(customer, collateral_type, details={field_name: value})

    assert response.json()["details"][field_name] == expected


@pytest.mark.parametrize(
    ("field_name", "value", "expected_code"),
    [
        ("description", " ", "too_short"),
        ("description", "a" * 101, "too_long"),
        ("estimatedValue", 0, "out_of_range"),
        ("estimatedValue", 1_000_000_000_000, "out_of_range"),
        ("photoKeys", [], "too_short"),
        ("photoKeys", [f"{index:032}" for index in range(11)], "too_long"),
        ("photoKeys", ["photo.jpg"], "invalid"),
    ],
)
async def test_create_refuses_an_invalid_field(customer, field_name, value, expected_code):
    response = await post_collateral(customer, **{field_name: value})

    assert get_field_errors(response) == {field_name: expected_code}


async def test_create_refuses_an_unknown_type(customer):
    response = await post_collateral(customer, type="livestock")

    assert get_error(response) == (422, "invalid_input")


async def test_create_keeps_10_photos_in_order(factory, customer):
    keys = [await upload_photo(customer, (index * 25, 0, 0)) for index in range(10)]

    item = await factory.create_collateral(customer, photoKeys=keys)

    assert item["photoKeys"] == keys


async def test_create_stores_a_repeated_photo_once(factory, customer):
    key = await upload_photo(customer)

    item = await factory.create_collateral(customer, photoKeys=[key, key])

    assert item["photoKeys"] == [key]


async def test_create_reports_a_photo_that_no_longer_exists(customer):
    response = await post_collateral(customer, photoKeys=["0" * 32])

    assert get_error(response) == (404, "media_not_found")


@pytest.mark.parametrize("collateral_type", CollateralType)
async def test_patch_replaces_the_type_and_details(factory, customer, collateral_type):
    item = await factory.create_collateral(customer, details={"titleNumber": "1"})
    changes = {"type": collateral_type, "details": DETAILS_BY_TYPE[collateral_type]}

    await patch_collateral(customer, item, **changes)

    assert await reload_collateral(customer, item) == item | changes


@pytest.mark.parametrize(
    ("changes", "expected_errors"),
    [
        ({"type": "vehicle"}, {"details": "invalid"}),
        ({"details": DETAILS_BY_TYPE["vehicle"]}, {"details": "invalid"}),
        (
            {"type": "machinery", "details": DETAILS_BY_TYPE["vehicle"]},
            {"model": "required", "serial": "required"},
        ),
    ],
)
async def test_patch_refuses_details_that_do_not_match_the_type(
    factory, customer, changes, expected_errors
):
    item = await factory.create_collateral(customer)

    response = await patch_collateral(customer, item, **changes)

    assert get_field_errors(response) == expected_errors
