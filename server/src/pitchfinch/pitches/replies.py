"""Turns the model's reply into an email."""

import json
import re
from contextlib import suppress
from urllib.parse import quote

from pydantic import BaseModel, Field

from pitchfinch.accounts.models import PlatformName
from pitchfinch.accounts.schemas import Profile
from pitchfinch.pitches.schemas import PitchUpdate
from pitchfinch.schemas import TrimmedText

PROFILE_URL_PREFIXES = {
    PlatformName.INSTAGRAM: "https://instagram.com/",
    PlatformName.TIKTOK: "https://tiktok.com/@",
    PlatformName.YOUTUBE: "https://youtube.com/@",
}

# Non-strict mode accepts raw newlines inside strings.
JSON_DECODER = json.JSONDecoder(strict=False)


class PitchReply(BaseModel):
    subject: TrimmedText = Field(min_length=1)
    body: TrimmedText = Field(min_length=1)


def parse_pitch_reply(reply_text: str, *, signature: str) -> PitchUpdate:
    """Read the first `{subject, body}` object in `reply_text`, which may have text around it."""
    for brace in re.finditer("{", reply_text):
        with suppress(ValueError, RecursionError):
            reply = PitchReply.model_validate(JSON_DECODER.raw_decode(reply_text, brace.start())[0])
            subject = " ".join(reply.subject.split())
            return PitchUpdate(subject=subject, body=f"{reply.body}\n\n{signature}")
    raise ValueError("The reply has no JSON object with a valid subject and body.")


def build_signature(profile: Profile) -> str:
    links = [
        build_profile_link(platform.name, platform.handle)
        for platform in profile.platforms
        if platform.handle
    ]
    return "\n".join(filter(None, [profile.display_name, *links, profile.portfolio_url]))


def build_profile_link(platform_name: PlatformName, handle: str) -> str:
    prefix = PROFILE_URL_PREFIXES.get(platform_name)
    is_already_link = "/" in handle
    if prefix is None or is_already_link:
        return handle
    return prefix + quote(handle.removeprefix("@"))
