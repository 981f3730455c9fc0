from collections import Counter


def get_error(response):
    return response.status_code, response.json()["code"]


def get_field_errors(response):
    assert response.status_code == 422, response.text
    return response.json()["fields"]


def count_status_codes(responses):
    return Counter(response.status_code for response in responses)


def get_ids(records):
    return [record["id"] for record in records]
