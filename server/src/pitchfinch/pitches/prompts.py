import re
from typing import Any

from pitchfinch.accounts.schemas import Profile
from pitchfinch.ai.prompts import Prompt
from pitchfinch.clock import get_current_date
from pitchfinch.pitches.context import PitchContext
from pitchfinch.pitches.models import Pitch

PITCH_INSTRUCTIONS = """\
Write a first outreach email from a content creator to a brand, in the creator's voice.
- The body has 60 to 125 words. The subject has under 50 characters.
- Open with why the creator is writing to this brand now, using the angle, event or news if given.
- Mention the creator's niche and audience, and offer one concrete content idea."""

FOLLOW_UP_INSTRUCTIONS = """\
Write a short follow-up from a content creator to a brand that has not answered `sentEmail`.
- The body has 30 to 70 words. The subject is "Re: " and the subject of `sentEmail`, \
shortened to 100 characters if needed.
- Recall the idea in `sentEmail` in one sentence. Do not repeat it, apologize or complain.
- If an event is given, it is newer than `sentEmail`: use it as the reason to write again."""

COMMON_INSTRUCTIONS = """\
- Use the given tone, and end with one question that is easy to answer.
- State no facts beyond those given. Never claim that the creator has used or bought the product.
- Quote follower counts and the engagement rate exactly. Compare an event's date with `today` \
to choose the tense.
- No prices, no placeholders such as [Name], and no Markdown.
- Greet the brand's team. Write no sign-off or signature, because one is appended.
- Reply with one JSON object and nothing else: {"subject": "...", "body": "..."}"""

REGENERATION_INSTRUCTIONS = """\
- The creator asked for another version. Differ from `previousVersion` in opening and wording, \
and in a first email also in subject and content idea."""

EMAIL_ADDRESS_PATTERN = re.compile(r"[\w.+-]+@[\w-]+(?:\.[\w-]+)+")


def build_pitch_prompt(context: PitchContext) -> Prompt:
    brand, event = context.brand, context.event
    instructions = [
        FOLLOW_UP_INSTRUCTIONS if context.sent_pitch else PITCH_INSTRUCTIONS,
        COMMON_INSTRUCTIONS,
    ]
    if context.previous_pitch:
        instructions.append(REGENERATION_INSTRUCTIONS)
    facts = {
        "today": get_current_date(),
        "tone": context.request.tone,
        "angle": context.request.angle,
        "creator": describe_creator(context.profile),
        "brand": {"name": brand.name, "category": brand.category, "description": brand.description},
        "recentNews": brand.recent_news,
        "event": event and {"headline": event.headline, "date": event.event_date},
        "sentEmail": context.sent_pitch and describe_pitch(context.sent_pitch),
        "previousVersion": context.previous_pitch and describe_pitch(context.previous_pitch),
    }
    return Prompt("\n".join(instructions), {name: fact for name, fact in facts.items() if fact})


def describe_creator(profile: Profile) -> dict[str, Any]:
    return {
        "name": profile.display_name,
        "niches": profile.niches,
        "nicheText": profile.niche_text,
        "followers": {platform.name: platform.followers for platform in profile.platforms},
        "engagementRatePercent": profile.engagement_rate and float(profile.engagement_rate),
        "bio": profile.bio,
    }


def describe_pitch(pitch: Pitch) -> dict[str, Any]:
    # The creator may have typed a contact's address into the pitch.
    return {
        "subject": EMAIL_ADDRESS_PATTERN.sub("", pitch.subject),
        "body": EMAIL_ADDRESS_PATTERN.sub("", pitch.body),
        "writtenOn": pitch.created_at.date(),
    }
