import itertools
from typing import NamedTuple

from kipdee.database import open_session


class Effects(NamedTuple):
    """What one status transition records."""

    event_kind: str
    message_count: int
    audit_actions: list[str]


def list_refused_transitions(statuses, allowed_transitions):
    pairs = itertools.product(statuses, repeat=2)
    return [pair for pair in pairs if pair not in allowed_transitions]


async def apply_transition(engine, change_status, model, record, new_status):
    """Call a `change_<entity>_status` function, which also reaches pairs that no route offers."""
    async with open_session(engine) as session:
        await change_status(session, await session.get_one(model, record["id"]), new_status)
