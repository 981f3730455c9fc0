from tests.support.console import get_page_text


async def test_duplicate_email_is_refused(admin):
    response = await admin.submit_form("/staff/new", name="Noy", email=admin.staff.email.upper())

    assert "Another staff member already has this email." in get_page_text(response)


async def test_refused_form_keeps_the_input(admin):
    response = await admin.submit_form("/staff/new", name="Noy", email=admin.staff.email)

    assert 'value="Noy"' in response.text


async def test_role_change_applies_to_an_open_session(admin, officer):
    fields = {"name": "Kham", "email": officer.staff.email, "role": "admin"}

    await admin.submit_form(f"/staff/{officer.staff.id}", **fields)

    assert (await officer.get("/staff")).status_code == 200


async def test_stale_form_does_not_undo_a_role_change(admin, officer):
    url = f"/staff/{officer.staff.id}"
    fields = {"name": "Kham", "email": officer.staff.email}
    stale_form = await admin.open_form(url) | fields | {"role": "officer"}
    await admin.submit_form(url, **fields, role="admin")

    response = await admin.post(url, data=stale_form)

    assert response.status_code == 409
    assert (await officer.get("/staff")).status_code == 200


async def test_reactivation_does_not_restore_earlier_sessions(admin, officer):
    await admin.submit_form(f"/staff/{officer.staff.id}/deactivate")

    await admin.submit_form(f"/staff/{officer.staff.id}/reactivate")

    assert not await officer.is_signed_in()


async def test_reset_signs_the_staff_member_out(admin, officer):
    await admin.submit_form(f"/staff/{officer.staff.id}/reset")

    assert not await officer.is_signed_in()
