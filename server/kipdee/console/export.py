"""Streams applications as CSV for the core banking system."""

import codecs
import csv
import re
from collections.abc import AsyncIterator, Iterable
from datetime import datetime
from io import StringIO

from sqlalchemy import Select
from sqlalchemy.ext.asyncio import AsyncEngine

from kipdee.applications.models import LoanApplication
from kipdee.auth.models import User
from kipdee.clock import LOCAL_TIME_ZONE
from kipdee.database import open_session
from kipdee.kyc.models import IdDocument, KycProfile

BATCH_ROW_COUNT = 500
FORMULA_PREFIX = re.compile(r"[\t\r]|\s*[=+\-@]")
COLUMNS = (
    LoanApplication.reference,
    LoanApplication.status,
    LoanApplication.submitted_at,
    LoanApplication.updated_at,
    LoanApplication.user_id.label("customer_id"),
    KycProfile.display_name.label("customer_name"),
    KycProfile.kind.label("customer_kind"),
    User.phone,
    User.email,
    IdDocument.doc_type.label("document_type"),
    IdDocument.number.label("document_number"),
    LoanApplication.product_name_lo,
    LoanApplication.product_name_en,
    LoanApplication.amount,
    LoanApplication.term_months,
    LoanApplication.max_apr,
    LoanApplication.purpose_category,
    LoanApplication.purpose_text,
    LoanApplication.approved_amount,
    LoanApplication.approved_term_months,
    LoanApplication.approved_apr,
    LoanApplication.rejection_reason,
)


def format_cell(value: object) -> object:
    if isinstance(value, datetime):
        return value.astimezone(LOCAL_TIME_ZONE).strftime("%Y-%m-%d %H:%M:%S")
    if isinstance(value, str) and FORMULA_PREFIX.match(value):
        return f"'{value}"
    return value


def encode_rows(rows: Iterable[Iterable[object]]) -> bytes:
    output = StringIO()
    csv.writer(output).writerows(map(format_cell, row) for row in rows)
    return output.getvalue().encode()


async def stream_applications_csv(
    engine: AsyncEngine, applications: Select[LoanApplication]
) -> AsyncIterator[bytes]:
    statement = (
        applications.with_only_columns(*COLUMNS)
        .join_from(LoanApplication, User)
        .outerjoin_from(User, KycProfile)
        .outerjoin_from(KycProfile, IdDocument)
        .execution_options(yield_per=BATCH_ROW_COUNT)
    )
    # The request's session is closed before the body is sent, and a cursor needs a transaction.
    async with open_session(engine) as session:
        result = await session.stream(statement)
        # Without the byte order mark, Excel does not read the file as UTF-8.
        yield codecs.BOM_UTF8 + encode_rows([result.keys()])
        async for rows in result.partitions():
            yield encode_rows(rows)
