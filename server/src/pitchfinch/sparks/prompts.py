import textwrap

from pitchfinch.ai.prompts import Prompt
from pitchfinch.schemas import validate_storable_text
from pitchfinch.sparks.schemas import MAX_WHY_NOW_LENGTH
from pitchfinch.sparks.selection import Candidate

INSTRUCTIONS = """\
You write pitch ideas for small content creators who want brand deals.
In two sentences and under 300 characters, tell a creator why the event makes this a good time \
to contact the brand, and suggest one concrete piece of content to offer.
- Use only the facts given. Do not invent budgets, products or plans.
- The text is shown for a whole week. Never use relative time such as "today", "tomorrow", \
"this weekend" or "in three days", and word it so that it holds before and after the event date.
- Reply with the plain text only: no heading, quotation marks or Markdown."""


def build_why_now_prompt(candidate: Candidate) -> Prompt:
    brand = {
        "name": candidate.brand_name,
        "category": candidate.category,
        "description": candidate.description,
    }
    event = {
        "type": candidate.event_type,
        "headline": candidate.headline,
        "date": candidate.event_date,
    }
    return Prompt(INSTRUCTIONS, {"brand": brand, "event": event})


def parse_why_now(reply_text: str) -> str:
    """Return `reply_text` as one line, cut at a word boundary if it is too long."""
    text = validate_storable_text(reply_text).removeprefix("```text").strip("`\n ")
    if text.startswith('"') and text.endswith('"') and text.count('"') == 2:
        text = text.strip('"')
    why_now = textwrap.shorten(text, MAX_WHY_NOW_LENGTH, placeholder="…")
    if not why_now.strip("…"):
        raise ValueError("The reply has no text that fits MAX_WHY_NOW_LENGTH.")
    return why_now
