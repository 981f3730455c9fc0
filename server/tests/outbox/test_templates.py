import string

import pytest

from kipdee.outbox import templates

TEMPLATES = {name: value for name, value in vars(templates).items() if name.isupper()}
# One SMS holds 160 characters of the GSM 7-bit alphabet, or 70 of any other script.
GSM_CHARACTERS = set(string.ascii_letters + string.digits + " !\"#%&'()*+,-./:;<=>?@")


def render_body(template_name, language):
    return TEMPLATES[template_name][language].body.format(code="123456")


@pytest.mark.parametrize("template_name", TEMPLATES)
@pytest.mark.parametrize(("language", "max_length"), [("lo", 70), ("en", 160)])
def test_body_fits_one_sms(template_name, language, max_length):
    assert len(render_body(template_name, language)) <= max_length


@pytest.mark.parametrize("template_name", TEMPLATES)
def test_english_body_uses_only_the_gsm_alphabet(template_name):
    assert set(render_body(template_name, "en")) <= GSM_CHARACTERS


@pytest.mark.parametrize("template_name", ["REGISTRATION_CODE", "PASSWORD_RESET_CODE"])
@pytest.mark.parametrize("language", ["lo", "en"])
def test_code_message_contains_the_code(template_name, language):
    assert "123456" in render_body(template_name, language)
