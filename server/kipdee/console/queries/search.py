"""Finds customers by name, phone, email, document number or application reference."""

import re
import uuid
from typing import Annotated

from fastapi import Query
from pydantic import BeforeValidator
from sqlalchemy import ColumnElement, CompoundSelect, Select, func, select, union_all

from kipdee.applications.models import LoanApplication
from kipdee.auth.models import User
from kipdee.kyc.models import IdDocument, KycProfile
from kipdee.schemas import validate_number_text
from kipdee.typed_input import (
    normalize_document_number,
    normalize_for_search,
    parse_email,
    parse_phone_number,
)

REFERENCE = re.compile(r"(?:kd)?([0-9]{6,})")
PHONE_SUFFIX = re.compile(r"[0-9]{4,8}")

SearchText = Annotated[str, Query(max_length=254), BeforeValidator(validate_number_text)]


def parse_reference(text: str) -> str | None:
    match = REFERENCE.fullmatch(normalize_document_number(text))
    return f"KD-{match[1]}" if match else None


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


def select_matching_user_ids(text: str) -> CompoundSelect[uuid.UUID]:
    selects = create_identity_selects(text)
    if reference := parse_reference(text):
        selects.append(select(LoanApplication.user_id).filter_by(reference=reference))
    return union_all(*selects)


def match_applications(text: str) -> ColumnElement[bool]:
    """A reference matches one application, and a personal detail all of that customer's."""
    is_customer_match = LoanApplication.user_id.in_(union_all(*create_identity_selects(text)))
    reference = parse_reference(text)
    if reference is None:
        return is_customer_match
    # With OR instead of UNION, PostgreSQL scans the whole table.
    ids = select(LoanApplication.id).correlate(None)
    return LoanApplication.id.in_(
        union_all(ids.filter_by(reference=reference), ids.where(is_customer_match))
    )
