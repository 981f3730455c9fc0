from enum import StrEnum


class Language(StrEnum):
    LAO = "lo"
    ENGLISH = "en"
