from datetime import datetime

from kipdee.clock import LOCAL_TIME_ZONE
from kipdee.console.queries.overview import list_week_totals
from kipdee.database import open_session
from tests.support.console import create_signed_in_client, get_page_text


async def test_overview_shows_the_size_and_longest_wait_of_a_queue(app, factory, advance_clock):
    await factory.create_kyc(await factory.create_customer(), "pending")
    advance_clock(days=3)
    await factory.create_kyc(await factory.create_customer(), "pending")
    officer = await create_signed_in_client(app, await factory.create_staff())

    response = await officer.get("/")

    assert "Identity checks 2 Longest wait: 3 days" in get_page_text(response)


async def test_weeks_split_at_local_midnight_on_monday(factory, engine, time_machine):
    for day, hour in [(3, 23), (4, 0), (5, 12)]:
        time_machine.move_to(datetime(2027, 1, day, hour, 30, tzinfo=LOCAL_TIME_ZONE).timestamp())
        customer = await factory.create_approved_customer()
        await factory.create_application(customer, "submitted", amount=10_000_000)

    async with open_session(engine) as session:
        weeks = await list_week_totals(session)

    totals = [(week.application_count, week.amount) for week in weeks[-3:]]
    assert totals == [(0, 0), (1, 10_000_000), (2, 20_000_000)]
