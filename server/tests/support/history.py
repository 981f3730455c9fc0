"""Reads what a status change records."""

from sqlalchemy import select

from kipdee.audit.models import AuditEntry
from kipdee.database import open_session


async def list_events(customer, record):
    """Return the kind and status of each activity event of `record`, oldest first."""
    events = reversed((await customer.get("/activity?limit=100")).json())
    return [(event["kind"], event["status"]) for event in events if event["refId"] == record["id"]]


async def list_audit_actions(engine, record_id):
    statement = select(AuditEntry.action).filter_by(record_id=record_id).order_by(AuditEntry.id)
    async with open_session(engine) as session:
        return list(await session.scalars(statement))
