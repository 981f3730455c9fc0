from tests.support.photos import upload_photo

ADDRESS = {"province": "01", "district": "0103", "village": "Phonthan"}
FIELDS_BY_KIND = {
    "individual": {
        "fullName": "Noy Phommachanh",
        "dateOfBirth": "1990-05-15",
        "gender": "female",
        "maritalStatus": "married",
        "address": ADDRESS,
        "occupation": "trader",
        "monthlyIncome": 6_500_000,
        "contactPhone": None,
    },
    "business": {
        "businessName": "Phonthan Minimart",
        "registrationNumber": "0482/ERO",
        "businessType": "trade",
        "address": ADDRESS,
        "ownerName": "Noy Phommachanh",
        "phone": "+8562055550000",
        "monthlyRevenue": 40_000_000,
    },
}


async def create_kyc_body(customer, kind="individual", fields=None, document=None):
    """Return a valid `PUT /kyc` body, with `fields` and `document` as overrides."""
    default_document = {
        "docType": "national_id",
        "number": "01-2345678",
        "issueDate": "2023-03-12",
        "expiryDate": None,
        "frontKey": await upload_photo(customer, "navy"),
        "backKey": await upload_photo(customer, "olive"),
    }
    return {
        "kind": kind,
        "fields": FIELDS_BY_KIND[kind] | (fields or {}),
        "document": default_document | (document or {}),
    }
