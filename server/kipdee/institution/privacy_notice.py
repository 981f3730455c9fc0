from pathlib import Path

from kipdee.institution.schemas import PrivacyNoticeRead

# Registration records `version`, so change it whenever the text changes.
PRIVACY_NOTICE = PrivacyNoticeRead.model_validate_json(
    Path(__file__).with_name("privacy_notice.json").read_bytes()
)
