from kipdee.applications.models import ApplicationStatus, LoanApplication
from kipdee.applications.schemas import ApprovedTerms
from kipdee.errors import ConflictError, ErrorCode, FieldErrorCode, InvalidInputError, check_range
from kipdee.products.models import LoanProduct

MIN_PURPOSE_LENGTH = 10


def check_editable(application: LoanApplication) -> None:
    if application.status is not ApplicationStatus.DRAFT:
        raise ConflictError(
            ErrorCode.APPLICATION_LOCKED,
            f"application with status={application.status} is read-only",
        )


def check_product_ranges(application: LoanApplication, product: LoanProduct) -> None:
    if application.amount is not None:
        check_range("amount", application.amount, product.min_amount, product.max_amount)
    if application.term_months is not None:
        check_range(
            "termMonths", application.term_months, product.min_term_months, product.max_term_months
        )


def check_complete(application: LoanApplication) -> None:
    values = {
        "amount": application.amount,
        "termMonths": application.term_months,
        "purposeCategory": application.purpose_category,
        "purposeText": application.purpose_text,
    }
    errors = {name: FieldErrorCode.REQUIRED for name, value in values.items() if not value}
    if application.purpose_text and len(application.purpose_text) < MIN_PURPOSE_LENGTH:
        errors["purposeText"] = FieldErrorCode.TOO_SHORT
    if errors:
        raise InvalidInputError(errors)


def check_approved_terms(
    application: LoanApplication, product: LoanProduct, terms: ApprovedTerms
) -> None:
    """The requested figures stay acceptable after the product's ranges have shrunk."""
    max_amount = max(product.max_amount, application.amount or 0)
    max_term_months = max(product.max_term_months, application.term_months or 0)
    check_range("approvedAmount", terms.approved_amount, 1, max_amount)
    check_range("approvedTermMonths", terms.approved_term_months, 1, max_term_months)
    check_range("approvedApr", terms.approved_apr, 0, application.max_apr)
