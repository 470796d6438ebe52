import pytest
from hypothesis import given
from hypothesis import strategies as st

from pitchfinch.sparks.prompts import parse_why_now


@pytest.mark.parametrize(
    "reply_text",
    ["Offer a diary.", '"Offer a diary."', "```text\nOffer a diary.\n```", "Offer\na  diary."],
)
def test_reply_is_reduced_to_plain_text(reply_text):
    assert parse_why_now(reply_text) == "Offer a diary."


def test_quotation_marks_inside_the_text_are_kept():
    reply_text = '"Slow Sundays" suits a "reset"'

    assert parse_why_now(reply_text) == reply_text


@pytest.mark.parametrize("reply_text", ["", "``````", "x" * 401])
def test_reply_without_usable_text_is_a_parse_failure(reply_text):
    with pytest.raises(ValueError, match="no text"):
        parse_why_now(reply_text)


@given(st.lists(st.text("abcé😀", min_size=3, max_size=12), min_size=1, max_size=5))
def test_long_reply_is_cut_at_a_word_boundary(distinct_words):
    words = distinct_words * 110

    why_now = parse_why_now(" ".join(words))

    kept_words = why_now.removesuffix("…").split()
    assert len(why_now) <= 400
    assert kept_words == words[: len(kept_words)]
