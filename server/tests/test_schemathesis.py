"""Sends requests generated from the OpenAPI document, valid and invalid, as a customer."""

import pytest
import schemathesis
from hypothesis import HealthCheck, settings
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from dev.environment import ROOT_DIRECTORY
from kipdee.institution.privacy_notice import PRIVACY_NOTICE
from tests.support.factory import PASSWORD
from tests.support.kyc import ADDRESS

TIMEOUT_SECONDS = 60
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]

config = schemathesis.Config.from_dict(
    {"seed": 856, "phases": {"coverage": {"unexpected-methods": []}}}
)
schema = schemathesis.openapi.from_path(ROOT_DIRECTORY / "server" / "openapi.json", config=config)


@pytest.fixture
async def accepted_values(request, factory, customer):
    """Values by field name, for the fields in which the API refuses nearly any generated value."""
    operation = request.node.name  # Ends with the operation, such as "[PUT /kyc]".
    await factory.create_kyc(customer, "draft" if "/kyc" in operation else "approved")
    item = await factory.create_collateral(customer)
    [key] = item["photoKeys"]
    values = {
        "id": item["id"],
        "collateralIds": [item["id"]],
        "photoKeys": [key],
        "key": key,
        "frontKey": key,
        "backKey": key,
        "privacyNoticeVersion": PRIVACY_NOTICE.version,
        "refreshToken": customer.tokens.refresh_token,
        "identifier": customer.identifier,
        "password": PASSWORD,
        "currentPassword": PASSWORD,
        "newPassword": PASSWORD,
        "phone": customer.identifier,
        "contactPhone": customer.identifier,
        "fullName": "Noy",
        "ownerName": "Noy",
        "address": ADDRESS,
        "dateOfBirth": "1990-05-15",
        "issueDate": "2023-03-12",
        "expiryDate": "2099-03-11",
    }
    if "/applications" in operation:
        status = "submitted" if "/withdraw" in operation else "draft"
        application = await factory.create_application(customer, status)
        values |= {name: application[name] for name in ("id", "productId", "version", "maxApr")}
    return values


def replace_values(generated, accepted_values):
    if not isinstance(generated, dict):
        return generated
    return {
        name: accepted_values.get(name, replace_values(value, accepted_values))
        for name, value in generated.items()
    }


# The requests of one operation share its fixtures. Schemathesis adds the operation to the node id
# only if the test also has a pytest parameter.
@schema.parametrize()
@pytest.mark.parametrize("checks", [CHECKS], ids=["all_checks"])
@settings(max_examples=5, suppress_health_check=list(HealthCheck))
def test_response_is_no_5xx_and_matches_the_schema(
    case, checks, api_url, customer, accepted_values
):
    if case.meta.generation.mode is schemathesis.GenerationMode.POSITIVE:
        case.path_parameters = replace_values(case.path_parameters, accepted_values)
        case.body = replace_values(case.body, accepted_values)

    case.call_and_validate(
        api_url,
        headers={"Authorization": customer.headers["Authorization"]},
        checks=checks,
        timeout=TIMEOUT_SECONDS,
    )
