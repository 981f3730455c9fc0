"""The forms of officers' decisions. `action` is the value of the pressed button."""

import uuid

from wtforms import IntegerField, StringField, ValidationError
from wtforms.validators import AnyOf, InputRequired

from kipdee.applications.models import ApplicationRejectionReason
from kipdee.applications.schemas import ApprovedTerms
from kipdee.audit.decisions import Decision
from kipdee.console.forms.base import ConsoleForm
from kipdee.console.forms.fields import AmountField, AprField, EnumField, MonthsField, NoteField
from kipdee.console.i18n import N_
from kipdee.kyc.models import KycRejectionReason


class VersionedForm(ConsoleForm):
    """Changes a record. `version` is the version that the staff member saw."""

    version = IntegerField(validators=[InputRequired()])

    def create_decision(self, staff_id: uuid.UUID, record_id: uuid.UUID) -> Decision:
        return Decision(staff_id, record_id, self.data["version"], self.data.get("note"))


class DecisionForm(VersionedForm):
    note = NoteField(N_("Note (the customer sees this)"))


class KycDecisionForm(DecisionForm):
    action = StringField(validators=[AnyOf(["approve", "reject"])])
    reason = EnumField(N_("Reason, if rejecting"), KycRejectionReason, is_required=False)

    def validate_reason(self, field: EnumField) -> None:
        if self.action.data == "reject" and field.data is None:
            raise ValidationError(field.gettext("Choose a reason for the rejection."))
        if self.action.data == "approve" and field.data is not None:
            raise ValidationError(field.gettext("To approve, clear the rejection reason first."))


class CollateralDecisionForm(DecisionForm):
    action = StringField(validators=[AnyOf(["verify", "reject"])])

    def validate_note(self, field: NoteField) -> None:
        if self.action.data == "reject" and field.data is None:
            raise ValidationError(field.gettext("Tell the customer why you reject this item."))


class ApplicationNoteForm(DecisionForm):
    action = StringField(validators=[AnyOf(["start_review", "add_note"])])


class ApplicationRejectionForm(DecisionForm):
    reason = EnumField(N_("Reason"), ApplicationRejectionReason)


class TermsForm(DecisionForm):
    approved_amount = AmountField(N_("Approved amount"))
    approved_term_months = MonthsField(N_("Approved term"))
    approved_apr = AprField(N_("Approved APR"), description=N_("Includes interest and all fees."))

    def create_terms(self) -> ApprovedTerms:
        return ApprovedTerms.model_validate(self.data)
