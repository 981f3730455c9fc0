import pytest

from tests.support.openapi import list_operations


def test_every_operation_declares_only_error_read_for_errors(app):
    error_schemas = {
        (status, response["content"]["application/json"]["schema"]["$ref"])
        for operation in list_operations(app.openapi()).values()
        for status, response in operation["responses"].items()
        if not status.startswith("2")
    }

    reference = "#/components/schemas/ErrorRead"
    assert error_schemas == {("4XX", reference), ("5XX", reference)}


def test_document_omits_the_validation_error_of_fastapi(app):
    assert "HTTPValidationError" not in app.openapi()["components"]["schemas"]


@pytest.mark.parametrize("schema_name", ["SubscribeMessage", "ReadyMessage", "ActivityMessage"])
def test_document_declares_the_websocket_messages(app, schema_name):
    assert schema_name in app.openapi()["components"]["schemas"]
