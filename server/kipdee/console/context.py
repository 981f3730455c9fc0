from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends, Request, Response
from sqlalchemy.ext.asyncio import AsyncSession

from kipdee.console.authentication import CurrentStaff
from kipdee.console.forms.base import ConsoleForm
from kipdee.console.queries.overview import summarize_queues
from kipdee.console.rendering import redirect_to, render_template
from kipdee.database import Session
from kipdee.staff.models import StaffMember


@dataclass(frozen=True)
class StaffContext:
    """The request of a signed-in staff member."""

    request: Request
    session: AsyncSession
    staff: StaffMember

    async def render_page(
        self, template_name: str, form: ConsoleForm | None = None, **values: object
    ) -> Response:
        """Render a template that extends `layouts/console.html`."""
        queues = await summarize_queues(self.session)
        flash_message = self.request.session.pop("flash_message", None)
        return render_template(
            self.request,
            template_name,
            form,
            staff=self.staff,
            queues=queues,
            flash_message=flash_message,
            **values,
        )

    def redirect_with_message(self, url: str, flash_message: str) -> Response:
        self.request.session["flash_message"] = flash_message
        return redirect_to(url)


async def get_context(request: Request, session: Session, staff: CurrentStaff) -> StaffContext:
    return StaffContext(request, session, staff)


Context = Annotated[StaffContext, Depends(get_context)]
