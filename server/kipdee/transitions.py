"""Checks that every `change_<entity>_status` function and every decision share."""

from collections.abc import Mapping
from enum import StrEnum
from typing import TypeVar

from kipdee.errors import ConflictError, ErrorCode

StatusT = TypeVar("StatusT", bound=StrEnum)


def check_transition(
    transitions: Mapping[StatusT, set[StatusT]], current_status: StatusT, new_status: StatusT
) -> None:
    if new_status not in transitions[current_status]:
        raise ConflictError(
            ErrorCode.INVALID_TRANSITION, f"status={current_status} cannot change to {new_status}"
        )


def check_version(current_version: int, expected_version: int) -> None:
    if current_version != expected_version:
        raise ConflictError(
            ErrorCode.VERSION_CONFLICT,
            f"version={expected_version} differs from current version={current_version}",
        )
