from fastapi import APIRouter, Response

from kipdee.console.context import Context
from kipdee.console.queries.overview import list_week_totals

router = APIRouter()


@router.get("/")
async def show_overview(context: Context) -> Response:
    return await context.render_page("overview.html", weeks=await list_week_totals(context.session))
