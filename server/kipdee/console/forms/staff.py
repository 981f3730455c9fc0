from kipdee.console.forms.base import ConsoleForm
from kipdee.console.forms.fields import EmailField, EnumField, TextField
from kipdee.console.i18n import N_
from kipdee.staff.models import StaffRole


class StaffForm(ConsoleForm):
    name = TextField(N_("Name"))
    email = EmailField(N_("Email"))
    role = EnumField(
        N_("Role"),
        StaffRole,
        default=StaffRole.OFFICER,
        description=N_("Administrators also manage products, staff and deletion requests."),
    )
