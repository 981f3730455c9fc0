"""The two public web pages that Google Play requires."""

from fastapi import APIRouter, Request, Response

from kipdee.console.rendering import render_template
from kipdee.institution.privacy_notice import PRIVACY_NOTICE
from kipdee.institution.service import get_institution

router = APIRouter(include_in_schema=False)


@router.get("/privacy")
async def show_privacy_notice(request: Request) -> Response:
    return render_template(
        request, "public/privacy.html", institution=get_institution(), notice=PRIVACY_NOTICE
    )


@router.get("/delete-account")
async def show_deletion_instructions(request: Request) -> Response:
    return render_template(request, "public/delete_account.html", institution=get_institution())
