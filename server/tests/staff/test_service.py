import pytest

from kipdee.audit.decisions import Decision
from kipdee.database import open_session
from kipdee.staff.models import StaffRole
from kipdee.staff.queries import get_staff
from kipdee.staff.service import (
    DuplicateEmailError,
    LastAdminError,
    StaffFields,
    deactivate_staff,
    update_staff,
)
from tests.support.locks import commit_when_blocking
from tests.support.transactions import call_in_transaction


@pytest.fixture
async def admin(factory):
    return await factory.create_staff(StaffRole.ADMIN)


async def test_last_admin_cannot_be_deactivated(engine, admin):
    with pytest.raises(LastAdminError):
        await call_in_transaction(engine, deactivate_staff, admin.id, admin.id)


async def test_last_admin_cannot_become_an_officer(engine, admin):
    fields = StaffFields(admin.name, admin.email, StaffRole.OFFICER)
    decision = Decision(admin.id, admin.id, admin.version)

    with pytest.raises(LastAdminError):
        await call_in_transaction(engine, update_staff, decision, fields)


async def test_one_of_two_admins_can_be_deactivated(factory, engine, admin):
    other_admin = await factory.create_staff(StaffRole.ADMIN)

    await call_in_transaction(engine, deactivate_staff, admin.id, other_admin.id)

    assert not (await call_in_transaction(engine, get_staff, other_admin.id)).is_active


async def test_two_admins_cannot_deactivate_each_other_in_parallel(factory, engine, admin):
    other_admin = await factory.create_staff(StaffRole.ADMIN)
    async with open_session(engine) as session:
        await deactivate_staff(session, admin.id, other_admin.id)

        with pytest.raises(LastAdminError):
            await commit_when_blocking(
                session, call_in_transaction(engine, deactivate_staff, other_admin.id, admin.id)
            )


async def test_update_refuses_the_email_of_another_staff_member(factory, engine, admin):
    officer = await factory.create_staff()
    fields = StaffFields(officer.name, admin.email, officer.role)
    decision = Decision(admin.id, officer.id, officer.version)

    with pytest.raises(DuplicateEmailError):
        await call_in_transaction(engine, update_staff, decision, fields)
