from kipdee.collateral.decisions import reject_collateral, verify_collateral
from tests.support.photos import upload_photo

DETAILS_BY_TYPE = {
    "land": {"titleNumber": "0106-0482", "areaSquareMeters": 3200},
    "vehicle": {"plate": "ກຂ 4821", "make": "Honda", "year": 2022},
    "machinery": {"model": "Kubota L3218", "serial": "KB-771204"},
    "gold_silver": {"metal": "gold", "weightGrams": 15.2},
    "deposit_account": {"bank": "BCEL", "accountLast4": "4821"},
    "salary": {"employer": "Lao Telecom", "monthlySalary": 6_500_000},
    "project": {"name": "Fish pond", "expectedIncome": 30_000_000},
    "guarantor": {
        "name": "Somchai Keomany",
        "idNumber": "01-7654321",
        "phone": "+8562055559876",
        "relation": "Brother",
    },
}
COLLATERAL_DECISION_BY_STATUS = {"verified": verify_collateral, "rejected": reject_collateral}


async def create_collateral_body(customer, collateral_type="land", details=None, **overrides):
    """Return a valid `POST /collateral` body, with `details` and `overrides` merged in."""
    return {
        "type": collateral_type,
        "description": "Rice field, Xaythany",
        "estimatedValue": 180_000_000,
        "details": DETAILS_BY_TYPE[collateral_type] | (details or {}),
        "photoKeys": [await upload_photo(customer)],
    } | overrides


async def post_collateral(customer, collateral_type="land", **overrides):
    body = await create_collateral_body(customer, collateral_type, **overrides)
    return await customer.post("/collateral", json=body)


async def patch_collateral(customer, item, **body):
    return await customer.patch(f"/collateral/{item['id']}", json=body)


async def reload_collateral(customer, item):
    return (await customer.get(f"/collateral/{item['id']}")).raise_for_status().json()
