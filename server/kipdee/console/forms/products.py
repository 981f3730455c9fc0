from wtforms import BooleanField

from kipdee.console.forms.base import ConsoleForm
from kipdee.console.forms.decisions import VersionedForm
from kipdee.console.forms.fields import (
    AmountField,
    AprField,
    EnumField,
    FeeField,
    MonthsField,
    TextField,
)
from kipdee.console.i18n import N_
from kipdee.products.models import ProductCategory


class ProductForm(ConsoleForm):
    name_lo = TextField(N_("Name in Lao"))
    name_en = TextField(N_("Name in English"))
    category = EnumField(N_("Category"), ProductCategory)
    min_amount = AmountField(N_("Minimum amount"))
    max_amount = AmountField(N_("Maximum amount"))
    min_term_months = MonthsField(N_("Minimum term"))
    max_term_months = MonthsField(N_("Maximum term"))
    max_apr = AprField(N_("Maximum APR"), description=N_("Includes interest and all fees."))
    example_amount = AmountField(N_("Example amount"))
    example_term = MonthsField(N_("Example term"))
    example_monthly = AmountField(
        N_("Monthly repayment"), description=N_("With the fees, at most the maximum APR.")
    )
    example_fees = FeeField(N_("Total fees"), description=N_("Paid up front."))
    example_total = AmountField(
        N_("Total repayable"), description=N_("Monthly repayment × term + fees.")
    )
    active = BooleanField(N_("Active: customers can apply for it"), default=True)


class ProductUpdateForm(ProductForm, VersionedForm):
    pass
