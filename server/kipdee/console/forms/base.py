from gettext import NullTranslations
from typing import Self

from fastapi import Request
from wtforms import Form
from wtforms.form import BaseForm
from wtforms.meta import DefaultMeta

from kipdee.console.csrf import read_form_data
from kipdee.console.i18n import TRANSLATIONS, get_language
from kipdee.errors import DomainError
from kipdee.language import Language


class ConsoleForm(Form):
    """A form in the request's language. `refusal` is the error that a service raised for it."""

    class Meta(DefaultMeta):
        language: Language

        def get_translations(self, form: BaseForm) -> NullTranslations:
            return TRANSLATIONS[self.language]

    refusal: DomainError | None = None

    @classmethod
    def create_initial(cls, request: Request, record: object = None, **values: object) -> Self:
        """Fill the fields from the attributes of `record`, or from `values`."""
        return cls(obj=record, data=values, meta={"language": get_language(request)})

    @classmethod
    async def read_submitted(cls, request: Request) -> Self:
        return cls(await read_form_data(request), meta={"language": get_language(request)})

    @property
    def status_code(self) -> int:
        if self.refusal:
            return self.refusal.status_code
        return 422 if self.errors else 200
