from datetime import UTC, date, datetime
from zoneinfo import ZoneInfo

LOCAL_TIME_ZONE = ZoneInfo("Asia/Vientiane")


def get_current_time() -> datetime:
    return datetime.now(UTC)


def get_local_date() -> date:
    return datetime.now(LOCAL_TIME_ZONE).date()
