"""Generates a pitch in two transactions, with no connection held during the model call."""

from functools import partial
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from pitchfinch.accounts.models import User
from pitchfinch.ai.client import AiClient, generate_reply
from pitchfinch.ai.errors import AiError
from pitchfinch.entitlements.attempts import close_attempt, open_attempt, refund_attempt
from pitchfinch.entitlements.service import get_remaining_generations
from pitchfinch.pitches.context import PitchContext, load_pitch_context
from pitchfinch.pitches.models import Pitch
from pitchfinch.pitches.prompts import build_pitch_prompt
from pitchfinch.pitches.replies import build_signature, parse_pitch_reply
from pitchfinch.pitches.schemas import GeneratedPitch, GenerationRequest, PitchUpdate


async def generate_pitch(
    session: AsyncSession, *, ai_client: AiClient, user: User, request: GenerationRequest
) -> GeneratedPitch:
    context = await load_pitch_context(session, user=user, request=request)
    attempt_id = await open_attempt(session, user=user)
    # Committing returns the connection to the pool.
    await session.commit()
    try:
        email = await generate_reply(
            ai_client,
            prompt=build_pitch_prompt(context),
            parse_reply=partial(parse_pitch_reply, signature=build_signature(context.profile)),
        )
        pitch = await store_pitch(
            session, user=user, attempt_id=attempt_id, context=context, email=email
        )
        await session.commit()
    except Exception:
        await session.rollback()
        await refund_attempt(session, attempt_id=attempt_id)
        await session.commit()
        raise
    return pitch


async def store_pitch(
    session: AsyncSession,
    *,
    user: User,
    attempt_id: UUID,
    context: PitchContext,
    email: PitchUpdate,
) -> GeneratedPitch:
    if await close_attempt(session, attempt_id=attempt_id) is None:
        raise AiError("The attempt was closed before the model replied.")
    pitch = Pitch(
        user_id=user.id,
        brand_id=context.brand.id,
        angle=context.request.angle or "",
        tone=context.request.tone,
        subject=email.subject,
        body=email.body,
        follow_up_to_pitch_id=context.request.follow_up_to_pitch_id,
        event_id=context.event.id if context.event else None,
    )
    session.add(pitch)
    await session.flush()
    remaining_generations = await get_remaining_generations(session, user=user)
    return GeneratedPitch(
        id=pitch.id,
        brand=context.brand,
        angle=pitch.angle,
        tone=pitch.tone,
        subject=pitch.subject,
        body=pitch.body,
        created_at=pitch.created_at,
        follow_up_to_pitch_id=pitch.follow_up_to_pitch_id,
        remaining_generations=remaining_generations,
    )
