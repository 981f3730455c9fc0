"""Finds customers by name, phone, email, document number or application reference."""

import re
import uuid
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Query
from pydantic import BeforeValidator
from sqlalchemy import ColumnElement, Select, func, select, true, union_all
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import InstrumentedAttribute

from kipdee.applications.models import LoanApplication
from kipdee.auth.models import User
from kipdee.database import Session
from kipdee.kyc.models import IdDocument, KycProfile
from kipdee.schemas import validate_number_text
from kipdee.typed_input import (
    normalize_document_number,
    normalize_for_search,
    parse_email,
    parse_phone_number,
)

# Bounds the work of the list queries, which a one-letter search would make join every row.
MAX_MATCH_COUNT = 1000
REFERENCE = re.compile(r"(?:kd)?([0-9]{6,})")
PHONE_SUFFIX = re.compile(r"[0-9]{4,8}")

SearchText = Annotated[
    str, Query(alias="search", max_length=254), BeforeValidator(validate_number_text)
]


@dataclass(frozen=True)
class SearchResult:
    """Blank `text` matches every row. Text that is too broad matches none."""

    text: str
    user_ids: Sequence[uuid.UUID] = ()
    application: LoanApplication | None = None
    is_too_broad: bool = False

    def match_customers(self, user_id: InstrumentedAttribute[uuid.UUID]) -> ColumnElement[bool]:
        if self.application:
            return user_id.in_([*self.user_ids, self.application.user_id])
        return user_id.in_(self.user_ids) if self.text else true()

    def match_applications(self) -> ColumnElement[bool]:
        """A reference matches one application, and a personal detail all of that customer's."""
        if self.application:
            is_referenced = LoanApplication.id == self.application.id
            return is_referenced | LoanApplication.user_id.in_(self.user_ids)
        return self.match_customers(LoanApplication.user_id)


async def find_referenced_application(session: AsyncSession, text: str) -> LoanApplication | None:
    match = REFERENCE.fullmatch(normalize_document_number(text))
    if match is None:
        return None
    return await session.scalar(select(LoanApplication).filter_by(reference=f"KD-{match[1]}"))


def create_identity_selects(text: str) -> list[Select[uuid.UUID]]:
    """Return one SELECT of user ids for each kind of personal detail that `text` could be."""
    number = normalize_document_number(text)
    selects = [select(KycProfile.user_id).join(IdDocument).filter_by(normalized_number=number)]
    if phone := parse_phone_number(text):
        fields = KycProfile.fields
        kyc_phone = func.coalesce(fields["phone"].astext, fields["contact_phone"].astext)
        selects.append(select(User.id).filter_by(phone=phone))
        selects.append(select(KycProfile.user_id).where(kyc_phone == phone))
    elif email := parse_email(text):
        selects.append(select(User.id).filter_by(email=email))
    else:
        words = normalize_for_search(text).split()
        conditions = [KycProfile.search_text.contains(word, autoescape=True) for word in words]
        selects.append(select(KycProfile.user_id).where(*conditions))
    if PHONE_SUFFIX.fullmatch(number):
        selects.append(select(User.id).where(User.phone.endswith(number)))
    return selects


async def run_search(session: Session, text: SearchText = "") -> SearchResult:
    if not text:
        return SearchResult(text)
    # UNION ALL lets PostgreSQL stop scanning at the limit.
    statement = union_all(*create_identity_selects(text)).limit(MAX_MATCH_COUNT + 1)
    user_ids = (await session.scalars(statement)).all()
    if len(user_ids) > MAX_MATCH_COUNT:
        return SearchResult(text, is_too_broad=True)
    return SearchResult(text, user_ids, await find_referenced_application(session, text))


Search = Annotated[SearchResult, Depends(run_search)]
