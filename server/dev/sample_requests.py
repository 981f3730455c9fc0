"""Request bodies that the API accepts."""

import random
import uuid
from typing import Any

from dev.sample_products import BUSINESS_LOAN
from kipdee.clock import get_current_time


def create_kyc_body(
    full_name: str, document_number: str, front_key: str, back_key: str
) -> dict[str, Any]:
    return {
        "kind": "individual",
        "fields": {
            "fullName": full_name,
            "dateOfBirth": "1990-05-15",
            "gender": "female",
            "maritalStatus": "married",
            "address": {"province": "01", "district": "0103", "village": "Phonthan"},
            "occupation": "trader",
            "monthlyIncome": 6_500_000,
        },
        "document": {
            "docType": "national_id",
            "number": document_number,
            "issueDate": "2023-03-12",
            "expiryDate": f"{get_current_time().year + 3}-03-11",
            "frontKey": front_key,
            "backKey": back_key,
        },
    }


def create_collateral_body(photo_key: str) -> dict[str, Any]:
    return {
        "id": str(uuid.uuid4()),
        "type": "land",
        "description": "Rice field",
        "estimatedValue": random.randrange(1, 10**9),
        "details": {"titleNumber": "0106-0482", "areaSquareMeters": 3200},
        "photoKeys": [photo_key],
    }


def create_application_body(product_id: str, collateral_id: str) -> dict[str, Any]:
    """`product_id` is the id of `BUSINESS_LOAN`."""
    return {
        "productId": product_id,
        "amount": random.randint(BUSINESS_LOAN.min_amount, BUSINESS_LOAN.max_amount),
        "termMonths": BUSINESS_LOAN.max_term_months,
        "purposeCategory": "agriculture",
        "purposeText": "Seed and fertilizer for the wet season.",
        "collateralIds": [collateral_id],
    }
