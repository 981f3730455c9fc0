from decimal import Decimal

from kipdee.products.models import ProductCategory
from kipdee.products.schemas import ProductFields

BUSINESS_LOAN = ProductFields(
    name_lo="ເງິນກູ້ທຸລະກິດ",
    name_en="Business loan",
    category=ProductCategory.BUSINESS,
    min_amount=5_000_000,
    max_amount=100_000_000,
    min_term_months=6,
    max_term_months=36,
    max_apr=Decimal(30),
    example_amount=20_000_000,
    example_term=12,
    example_monthly=1_921_000,
    example_fees=200_000,
    example_total=23_252_000,
    active=True,
)
FARMING_LOAN = ProductFields(
    name_lo="ເງິນກູ້ກະສິກຳ",
    name_en="Farming loan",
    category=ProductCategory.AGRICULTURE,
    min_amount=2_000_000,
    max_amount=50_000_000,
    min_term_months=6,
    max_term_months=24,
    max_apr=Decimal(28),
    example_amount=10_000_000,
    example_term=12,
    example_monthly=951_000,
    example_fees=100_000,
    example_total=11_512_000,
    active=True,
)
SALARY_LOAN = ProductFields(
    name_lo="ເງິນກູ້ເງິນເດືອນ",
    name_en="Salary loan",
    category=ProductCategory.SALARY,
    min_amount=2_000_000,
    max_amount=30_000_000,
    min_term_months=3,
    max_term_months=24,
    max_apr=Decimal(32),
    example_amount=6_000_000,
    example_term=12,
    example_monthly=582_000,
    example_fees=60_000,
    example_total=7_044_000,
    active=True,
)
