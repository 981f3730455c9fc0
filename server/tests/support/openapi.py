def list_operations(document):
    """Return each operation of an OpenAPI document, keyed like "GET /me"."""
    return {
        f"{method.upper()} {path}": operation
        for path, operations in document["paths"].items()
        for method, operation in operations.items()
    }


def walk_inputs(document, operation):
    """Yield the pointer, such as "body.document.frontKey", and schema of every input."""
    for parameter in operation.get("parameters", []):
        pointer = f"{parameter['in']}.{parameter['name']}"
        yield from walk_schema(document, parameter["schema"], pointer)
    for content in operation.get("requestBody", {}).get("content", {}).values():
        yield from walk_schema(document, content["schema"], "body")


def walk_schema(document, schema, pointer):
    if "$ref" in schema:
        schema = document["components"]["schemas"][schema["$ref"].split("/")[-1]]
    yield pointer, schema
    for variant in schema.get("anyOf", []) + schema.get("oneOf", []):
        yield from walk_schema(document, variant, pointer)
    if "items" in schema:
        yield from walk_schema(document, schema["items"], pointer)
    for name, property_schema in schema.get("properties", {}).items():
        yield from walk_schema(document, property_schema, f"{pointer}.{name}")
