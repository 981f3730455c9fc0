import uuid
from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kipdee.audit.decisions import Decision, begin_decision
from kipdee.audit.models import AuditAction
from kipdee.audit.service import record_audit_entry
from kipdee.errors import ConflictError, ErrorCode, NotFoundError
from kipdee.products.disclosure import check_disclosure
from kipdee.products.models import LoanProduct
from kipdee.products.schemas import ProductFields


async def list_active_products(session: AsyncSession) -> Sequence[LoanProduct]:
    products = await session.scalars(
        select(LoanProduct).where(LoanProduct.active).order_by(LoanProduct.created_at)
    )
    return products.all()


async def get_active_product(session: AsyncSession, product_id: uuid.UUID) -> LoanProduct:
    product = await session.get(LoanProduct, product_id)
    if product is None:
        raise NotFoundError(f"product_id={product_id}")
    if not product.active:
        raise ConflictError(ErrorCode.PRODUCT_INACTIVE, f"product_id={product_id} is inactive")
    return product


async def create_product(
    session: AsyncSession, staff_id: uuid.UUID, fields: ProductFields
) -> LoanProduct:
    check_disclosure(fields)
    product = LoanProduct(**fields.model_dump())
    session.add(product)
    await session.flush()
    record_audit_entry(session, staff_id, AuditAction.PRODUCT_CREATED, product.id)
    return product


async def update_product(session: AsyncSession, decision: Decision, fields: ProductFields) -> None:
    check_disclosure(fields)
    product = await begin_decision(session, LoanProduct, decision, AuditAction.PRODUCT_UPDATED)
    product.assign_values(fields.model_dump())
