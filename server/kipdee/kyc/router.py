from fastapi import APIRouter

from kipdee.auth.dependencies import CurrentUser, LockedUser
from kipdee.database import Session
from kipdee.kyc import service
from kipdee.kyc.models import KycProfile
from kipdee.kyc.schemas import KycRead, KycUpdate

router = APIRouter(prefix="/kyc", tags=["kyc"])


@router.get("", response_model=KycRead | None)
async def get_kyc(session: Session, user: CurrentUser) -> KycProfile | None:
    """Return the customer's KYC profile, or null before the first save."""
    return await service.find_kyc(session, user.id)


@router.put("", response_model=KycRead)
async def save_kyc(session: Session, user: LockedUser, body: KycUpdate) -> KycProfile:
    """Create the profile, or replace the contents of a draft or rejected one."""
    return await service.save_kyc(session, user.id, body)


@router.post("/submit", response_model=KycRead)
async def submit_kyc(session: Session, user: LockedUser) -> KycProfile:
    """Send the profile for review. Repeating the call returns the current profile."""
    return await service.submit_kyc(session, user.id)
