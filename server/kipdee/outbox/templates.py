"""Message texts. Each body fits one SMS: 70 characters in Lao, 160 in English.

The Lao translations are model-written.
"""

from typing import NamedTuple

from kipdee.language import Language


class MessageText(NamedTuple):
    subject: str
    body: str


MessageTemplate = dict[Language, MessageText]

REGISTRATION_CODE: MessageTemplate = {
    Language.LAO: MessageText("ລະຫັດຢືນຢັນກີບດີ", "ລະຫັດຢືນຢັນກີບດີ: {code}. ຢ່າບອກລະຫັດນີ້ໃຫ້ຜູ້ອື່ນ."),
    Language.ENGLISH: MessageText(
        "Your Kipdee code", "Your Kipdee code is {code}. Our staff will never ask for it."
    ),
}
PASSWORD_RESET_CODE: MessageTemplate = {
    Language.LAO: MessageText("ຕັ້ງລະຫັດຜ່ານກີບດີໃໝ່", "ກີບດີ: ໃຊ້ {code} ເພື່ອຕັ້ງລະຫັດຜ່ານໃໝ່. ຢ່າບອກໃຫ້ຜູ້ອື່ນ."),
    Language.ENGLISH: MessageText(
        "Reset your Kipdee password",
        "Use {code} to set a new Kipdee password. Our staff will never ask for this code.",
    ),
}
ACCOUNT_EXISTS: MessageTemplate = {
    Language.LAO: MessageText("ບັນຊີກີບດີຂອງທ່ານ", "ທ່ານມີບັນຊີກີບດີແລ້ວ. ເຂົ້າສູ່ລະບົບ ຫຼື ກົດ ລືມລະຫັດຜ່ານ."),
    Language.ENGLISH: MessageText(
        "Your Kipdee account",
        "You already have an account with Kipdee. Sign in, or choose Forgot password.",
    ),
}
OFFICER_UPDATE: MessageTemplate = {
    Language.LAO: MessageText("ມີຂ່າວໃໝ່ຈາກກີບດີ", "ມີຂ່າວໃໝ່ຈາກພະນັກງານສິນເຊື່ອ. ເປີດແອັບກີບດີເພື່ອເບິ່ງ."),
    Language.ENGLISH: MessageText(
        "An update from Kipdee", "You have an update from your loan officer. Open Kipdee to see it."
    ),
}
ACCOUNT_DELETED: MessageTemplate = {
    Language.LAO: MessageText("ບັນຊີກີບດີຖືກປິດແລ້ວ", "ກີບດີ: ຄຳຂໍລຶບຂໍ້ມູນສຳເລັດແລ້ວ ແລະ ບັນຊີຂອງທ່ານຖືກປິດແລ້ວ."),
    Language.ENGLISH: MessageText(
        "Your Kipdee account is closed",
        "Your data deletion request is complete and your Kipdee account is closed.",
    ),
}
