from collections.abc import Sequence

from fastapi import APIRouter, Depends

from kipdee.auth.dependencies import get_current_user
from kipdee.database import Session
from kipdee.products import service
from kipdee.products.models import LoanProduct
from kipdee.products.schemas import ProductRead

router = APIRouter(prefix="/products", tags=["products"], dependencies=[Depends(get_current_user)])


@router.get("", response_model=list[ProductRead])
async def list_products(session: Session) -> Sequence[LoanProduct]:
    """List the active loan products."""
    return await service.list_active_products(session)
