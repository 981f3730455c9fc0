from decimal import Decimal

import pytest
from hypothesis import given
from hypothesis import strategies as st

from kipdee.schemas import MAX_AMOUNT
from kipdee.typed_input import (
    normalize_document_number,
    normalize_for_search,
    normalize_text,
    parse_amount,
    parse_decimal,
    parse_email,
    parse_phone_number,
)

TO_LAO_DIGITS = str.maketrans("0123456789", "໐໑໒໓໔໕໖໗໘໙")
SWAP_SEPARATORS = str.maketrans(",.", ".,")
numeric_texts = st.text("0123456789,. +-", max_size=16)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        (" Noy@Example.COM ", "noy@example.com"),
        ("noy\u200b@example.com", "noy@example.com"),
        ("noy໑@example.com", "noy1@example.com"),
        ("noy@example", None),
        ("noy phom@example.com", None),
        ("ນ້ອຍ@example.com", None),
        ("noy@example.com\nBcc: other@example.com", None),
    ],
)
def test_email_is_normalized_or_refused(text, expected):
    assert parse_email(text) == expected


def test_parse_decimal_accepts_zero():
    assert parse_decimal("0") == 0


def test_normalize_text_does_not_split_the_lao_vowel_am():
    assert normalize_text("ຄ\u0eb3") == "ຄ\u0eb3"


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("ສົມ\u200bໃຈ", "ສົມໃຈ"),
        ("ຄ\u0ecd\u0eb2", "ຄ\u0eb3"),
        ("ນ\u0ecd\u0ec9\u0eb2", "ນ\u0ec9\u0eb3"),
        ("\u0ec0\u0ec0ກ້ວ", "\u0ec1ກ້ວ"),
        (" NOY   Phom ", "noy phom"),
        ("໐໑", "01"),
    ],
)
def test_normalize_for_search_unifies_spellings(text, expected):
    assert normalize_for_search(text) == expected


@pytest.mark.parametrize("text", ["PA-0123/45", "pa 0123.45", "PA໐໑໒໓໔໕"])
def test_normalize_document_number_ignores_separators_case_and_script(text):
    assert normalize_document_number(text) == "pa012345"


@given(
    number=st.one_of(
        st.integers(20_0000_0000, 20_9999_9999), st.integers(30_000_0000, 30_999_9999)
    ).map(str),
    prefix=st.sampled_from(["", "0", "+856", "856", "00856", "+856 0"]),
    separator=st.sampled_from(["", " ", "-", ".", "\u00a0"]),
)
def test_phone_number_parses_with_any_prefix_and_separator(number, prefix, separator):
    assert parse_phone_number(prefix + separator.join(number)) == f"+856{number}"


@given(amount=st.integers(0, MAX_AMOUNT), separator=st.sampled_from(["", ",", ".", " "]))
def test_formatted_amount_parses_to_itself(amount, separator):
    assert parse_amount(f"{amount:,}".replace(",", separator)) == amount


@given(
    number=st.decimals(Decimal(0), Decimal(999_999_999), places=2),
    separator_table=st.sampled_from([{}, SWAP_SEPARATORS]),
)
def test_formatted_decimal_parses_to_itself(number, separator_table):
    assert parse_decimal(f"{number:,}".translate(separator_table)) == number


@pytest.mark.parametrize("parse", [parse_amount, parse_decimal, parse_phone_number])
@given(text=numeric_texts)
def test_lao_digits_parse_like_ascii_digits(parse, text):
    assert parse(text.translate(TO_LAO_DIGITS)) == parse(text)


@given(text=numeric_texts)
def test_parsed_amount_has_exactly_the_typed_digits(text):
    digits = "".join(filter(str.isdigit, text))

    assert parse_amount(text) in (None, int(digits or 0))
