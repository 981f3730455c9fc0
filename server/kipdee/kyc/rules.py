"""KYC rules that span fields or depend on today's date. Stored profiles are read without them."""

from datetime import date

from kipdee.clock import get_local_date
from kipdee.errors import FieldErrorCode, FieldErrors, InvalidInputError
from kipdee.institution.provinces import find_district
from kipdee.kyc.models import DocumentType
from kipdee.kyc.schemas import IdDocumentFields, IndividualFields, KycUpdate

MIN_AGE_YEARS = 18


def calculate_age(date_of_birth: date) -> int:
    today = get_local_date()
    is_before_birthday = (today.month, today.day) < (date_of_birth.month, date_of_birth.day)
    return today.year - date_of_birth.year - int(is_before_birthday)


def check_kyc_rules(kyc: KycUpdate) -> None:
    fields = kyc.fields
    errors = find_document_errors(kyc.document)
    if find_district(fields.address.province, fields.address.district) is None:
        errors["district"] = FieldErrorCode.INVALID
    if isinstance(fields, IndividualFields) and calculate_age(fields.date_of_birth) < MIN_AGE_YEARS:
        errors["dateOfBirth"] = FieldErrorCode.UNDERAGE
    if errors:
        raise InvalidInputError(errors)


def find_document_errors(document: IdDocumentFields) -> FieldErrors:
    today = get_local_date()
    errors: FieldErrors = {}
    if document.issue_date > today:
        errors["issueDate"] = FieldErrorCode.DATE_IN_FUTURE
    if document.expiry_date is not None and document.expiry_date < today:
        errors["expiryDate"] = FieldErrorCode.DOCUMENT_EXPIRED
    if document.doc_type is DocumentType.PASSPORT and document.expiry_date is None:
        errors["expiryDate"] = FieldErrorCode.REQUIRED
    if document.doc_type is DocumentType.NATIONAL_ID and document.back_key is None:
        errors["backKey"] = FieldErrorCode.REQUIRED
    return errors
