from wtforms import ValidationError

from kipdee.console.forms.base import ConsoleForm
from kipdee.console.forms.fields import CodeField, EmailField, PasswordField
from kipdee.console.i18n import N_


class SignInForm(ConsoleForm):
    email = EmailField(N_("Email"))
    password = PasswordField(N_("Password"))


class CodeForm(ConsoleForm):
    code = CodeField(N_("6-digit code"))


class PasswordForm(ConsoleForm):
    current_password = PasswordField(N_("Current password"))
    new_password = PasswordField(
        N_("New password"), description=N_("Use at least 8 characters, with a letter and a digit.")
    )
    repeated_password = PasswordField(N_("Repeat the new password"))

    def validate_new_password(self, field: PasswordField) -> None:
        if field.data == self.current_password.data:
            raise ValidationError(field.gettext("Choose a password other than the current one."))

    def validate_repeated_password(self, field: PasswordField) -> None:
        if field.data != self.new_password.data:
            raise ValidationError(field.gettext("The two passwords are different."))
