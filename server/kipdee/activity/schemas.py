import uuid
from datetime import datetime

from kipdee.activity.models import ActivityKind
from kipdee.applications.models import ApplicationStatus
from kipdee.collateral.models import CollateralStatus
from kipdee.kyc.models import KycStatus
from kipdee.schemas import ApiModel

RecordStatus = ApplicationStatus | KycStatus | CollateralStatus


class ActivityEventRead(ApiModel):
    """`message` is technical English; the app renders its own text from `kind` and `status`."""

    id: uuid.UUID
    kind: ActivityKind
    ref_id: uuid.UUID
    status: RecordStatus
    message: str
    created_at: datetime
