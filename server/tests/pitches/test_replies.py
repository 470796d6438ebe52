import json

import pytest
from hypothesis import given
from hypothesis import strategies as st

from pitchfinch.accounts.models import PlatformName
from pitchfinch.pitches.replies import build_profile_link, parse_pitch_reply

REPLY = '{"subject": "Hello", "body": "Line one\\nLine two"}'


def parse(reply_text):
    return parse_pitch_reply(reply_text, signature="Maya")


@pytest.mark.parametrize(
    "reply_text",
    [
        REPLY,
        f"```json\n{REPLY}\n```",
        f"Sure, here is the email: {REPLY} Let me know!",
        f"I used the {{subject, body}} format.\n{REPLY}",
        f'{{"email": {REPLY}}}',
        REPLY.replace("\\n", "\n"),
    ],
)
def test_usable_reply_is_parsed(reply_text):
    email = parse(reply_text)

    assert (email.subject, email.body) == ("Hello", "Line one\nLine two\n\nMaya")


@pytest.mark.parametrize(
    "reply_text",
    [
        "",
        "I cannot help with that.",
        REPLY[:-5],
        '{"subject": "Hello"}',
        '{"subject": " ", "body": "Text"}',
        '{"subject": 1, "body": ["Text"]}',
        '{"subject": "Hello", "body": "\\u0000"}',
        '{"subject": "Hello", "body": "\\ud83d"}',
        json.dumps({"subject": "x" * 121, "body": "Text"}),
        json.dumps({"subject": "Hello", "body": "x" * 2995}),
        '{"a":' + "[" * 5000,
    ],
    ids=lambda reply_text: reply_text[:30],
)
def test_unusable_reply_is_a_parse_failure(reply_text):
    with pytest.raises(ValueError, match="no JSON object"):
        parse(reply_text)


def test_subject_is_reduced_to_one_line():
    assert parse('{"subject": "Hello\\r\\nthere", "body": "Text"}').subject == "Hello there"


@given(
    body=st.text(st.characters(exclude_categories=["C", "Z"]), min_size=1),
    prefix=st.text(),
    suffix=st.text(),
)
def test_any_body_survives_any_surrounding_text(body, prefix, suffix):
    reply_text = prefix + json.dumps({"subject": "Hello", "body": body}) + suffix

    assert parse(reply_text).body == f"{body}\n\nMaya"


@pytest.mark.parametrize(
    ("platform_name", "handle", "expected_link"),
    [
        ("instagram", "@maya.glows", "https://instagram.com/maya.glows"),
        ("tiktok", "mayaglows", "https://tiktok.com/@mayaglows"),
        ("youtube", "maya?x=1", "https://youtube.com/@maya%3Fx%3D1"),
        ("youtube", "youtube.com/channel/UC1", "youtube.com/channel/UC1"),
        ("other", "maya.example", "maya.example"),
    ],
)
def test_handle_becomes_a_profile_link(platform_name, handle, expected_link):
    assert build_profile_link(PlatformName(platform_name), handle) == expected_link
