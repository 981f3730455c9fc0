from wtforms import BooleanField, ValidationError

from kipdee.console.forms.base import ConsoleForm
from kipdee.console.i18n import N_


class DeletionForm(ConsoleForm):
    is_confirmed = BooleanField(N_("I understand that this cannot be undone"))

    def validate_is_confirmed(self, field: BooleanField) -> None:
        if not field.data:
            raise ValidationError(field.gettext("Tick the box to continue."))
