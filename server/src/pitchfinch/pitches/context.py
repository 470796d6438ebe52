"""Loads everything that a pitch prompt may contain. Contacts are deliberately absent."""

from dataclasses import dataclass

from sqlalchemy.ext.asyncio import AsyncSession

from pitchfinch.accounts.models import User
from pitchfinch.accounts.schemas import Profile
from pitchfinch.accounts.service import get_profile
from pitchfinch.brands.models import Brand, BrandEvent
from pitchfinch.brands.service import LATEST_EVENTS, get_visible_brand
from pitchfinch.pitches.errors import NicheRequiredError
from pitchfinch.pitches.models import Pitch
from pitchfinch.pitches.schemas import GenerationRequest
from pitchfinch.pitches.service import find_latest_version, get_brand_pitch
from pitchfinch.sparks.service import get_spark_event

LATEST_EVENT = LATEST_EVENTS.limit(1)


@dataclass(frozen=True)
class PitchContext:
    request: GenerationRequest
    profile: Profile
    brand: Brand
    event: BrandEvent | None
    # The pitch that a follow-up refers to.
    sent_pitch: Pitch | None
    # The version that a regeneration must differ from.
    previous_pitch: Pitch | None


async def load_pitch_context(
    session: AsyncSession, *, user: User, request: GenerationRequest
) -> PitchContext:
    brand = await get_visible_brand(session, user=user, brand_id=request.brand_id)
    profile = await get_profile(session, user=user)
    if not profile.niches and not profile.niche_text:
        raise NicheRequiredError("The profile needs niches or nicheText before a generation.")
    sent_pitch = None
    if request.follow_up_to_pitch_id:
        sent_pitch = await get_brand_pitch(
            session, user=user, brand_id=brand.id, pitch_id=request.follow_up_to_pitch_id
        )
    previous_pitch = await find_latest_version(session, user=user, request=request)
    event = await find_prompt_event(session, request=request, sent_pitch=sent_pitch)
    return PitchContext(request, profile, brand, event, sent_pitch, previous_pitch)


async def find_prompt_event(
    session: AsyncSession, *, request: GenerationRequest, sent_pitch: Pitch | None
) -> BrandEvent | None:
    if request.spark_id:
        return await get_spark_event(session, spark_id=request.spark_id, brand_id=request.brand_id)
    statement = LATEST_EVENT
    if sent_pitch:
        statement = statement.where(
            BrandEvent.event_date >= sent_pitch.created_at.date(),
            BrandEvent.id != sent_pitch.event_id,
        )
    return await session.scalar(statement, {"brand_id": request.brand_id})
