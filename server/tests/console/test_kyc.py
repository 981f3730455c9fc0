import pytest

from tests.support.console import get_field_messages, get_page_text

DUPLICATE_WARNING = "Another customer has the same document number."


async def create_review_url(factory, status="pending", **overrides):
    profile = await factory.create_kyc(await factory.create_customer(), status, **overrides)
    return f"/kyc/{profile['id']}"


@pytest.mark.parametrize(("decided_index", "expected_index"), [(0, 1), (1, 2), (2, 0)])
async def test_approval_opens_the_next_pending_profile(
    factory, officer, decided_index, expected_index
):
    urls = [await create_review_url(factory) for _ in range(3)]

    response = await officer.submit_form(urls[decided_index], action="approve")

    assert response.url.path == f"/console{urls[expected_index]}"


async def test_approval_with_a_rejection_reason_is_refused(factory, officer):
    url = await create_review_url(factory)

    response = await officer.submit_form(url, action="approve", reason="photo_unclear")

    assert list(get_field_messages(response)) == ["reason"]


async def test_approval_of_a_since_resubmitted_profile_is_refused(factory, customer, officer):
    url = f"/kyc/{(await factory.create_kyc(customer, 'pending'))['id']}"
    stale_fields = await officer.open_form(url)
    await officer.submit_form(url, action="reject", reason="other")
    await factory.create_kyc(customer, "pending", fields={"fullName": "Someone Else"})

    response = await officer.post(url, data=stale_fields | {"action": "approve"})

    assert response.status_code == 409
    assert (await customer.get("/kyc")).json()["status"] == "pending"


async def test_note_stays_on_screen_when_a_colleague_decided_first(factory, officer, admin):
    url = await create_review_url(factory)
    stale_fields = await officer.open_form(url)
    await admin.submit_form(url, action="approve")

    response = await officer.post(url, data=stale_fields | {"action": "approve", "note": "Welcome"})

    assert "Your note was not sent Welcome" in get_page_text(response)


@pytest.mark.parametrize(
    ("other_number", "other_status", "is_warning_expected"),
    [
        ("໐໑ 2345678", "approved", True),
        ("01-2345678", "draft", False),
        ("01-999", "pending", False),
    ],
)
async def test_review_warns_of_a_submitted_duplicate_number(
    factory, officer, other_number, other_status, is_warning_expected
):
    await create_review_url(factory, other_status, document={"number": other_number})
    url = await create_review_url(factory, document={"number": "01-2345678"})

    response = await officer.get(url)

    assert (DUPLICATE_WARNING in get_page_text(response)) is is_warning_expected


async def test_review_of_a_passport_offers_one_photo(factory, officer):
    document = {"docType": "passport", "expiryDate": "2090-01-01", "backKey": None}

    response = await officer.get(await create_review_url(factory, document=document))

    assert response.text.count("data-photo-url") == 1


async def test_review_of_a_draft_returns_404(factory, officer):
    response = await officer.get(await create_review_url(factory, "draft"))

    assert response.status_code == 404
