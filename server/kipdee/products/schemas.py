import uuid

from kipdee.products.models import ProductCategory
from kipdee.schemas import Amount, ApiModel, Apr, PositiveAmount, ShortText, TermMonths


class ProductFields(ApiModel):
    name_lo: ShortText
    name_en: ShortText
    category: ProductCategory
    min_amount: PositiveAmount
    max_amount: PositiveAmount
    min_term_months: TermMonths
    max_term_months: TermMonths
    max_apr: Apr
    example_amount: PositiveAmount
    example_term: TermMonths
    example_monthly: PositiveAmount
    example_fees: Amount
    example_total: PositiveAmount
    active: bool


class ProductRead(ProductFields):
    id: uuid.UUID
