import uuid
from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kipdee.errors import NotFoundError
from kipdee.products.models import LoanProduct


async def list_products(session: AsyncSession) -> Sequence[LoanProduct]:
    statement = select(LoanProduct).order_by(LoanProduct.active.desc(), LoanProduct.created_at)
    return (await session.scalars(statement)).all()


async def get_product(session: AsyncSession, product_id: uuid.UUID) -> LoanProduct:
    product = await session.get(LoanProduct, product_id)
    if product is None:
        raise NotFoundError(f"product_id={product_id}")
    return product
