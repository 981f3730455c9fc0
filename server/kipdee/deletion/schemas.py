import uuid
from datetime import datetime

from kipdee.deletion.models import DeletionStatus
from kipdee.schemas import ApiModel


class DeletionRequestRead(ApiModel):
    id: uuid.UUID
    status: DeletionStatus
    created_at: datetime
