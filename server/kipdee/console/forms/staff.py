from kipdee.console.forms.base import ConsoleForm
from kipdee.console.forms.decisions import VersionedForm
from kipdee.console.forms.fields import EmailField, EnumField, TextField
from kipdee.console.i18n import N_
from kipdee.staff.models import StaffRole
from kipdee.staff.service import StaffFields


class StaffForm(ConsoleForm):
    name = TextField(N_("Name"))
    email = EmailField(N_("Email"))
    role = EnumField(
        N_("Role"),
        StaffRole,
        default=StaffRole.OFFICER,
        description=N_("Administrators also manage products, staff and deletion requests."),
    )

    def get_staff_fields(self) -> StaffFields:
        return StaffFields(self.data["name"], self.data["email"], self.data["role"])


class StaffUpdateForm(StaffForm, VersionedForm):
    pass
