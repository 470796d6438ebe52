"""Each factory commits one valid row. Keyword arguments override its defaults."""

from datetime import date
from decimal import Decimal
from uuid import uuid4

from pitchfinch.accounts.models import CreatorProfile, User
from pitchfinch.brands.models import Brand, BrandContact, BrandEvent
from pitchfinch.brands.normalization import get_website_key, normalize_search_text
from pitchfinch.clock import get_current_date
from pitchfinch.pitches.models import Pitch
from pitchfinch.sparks.models import Spark
from pitchfinch.sparks.weeks import get_week_start


async def insert_row(session, model, defaults, overrides):
    row = model(**(defaults | overrides))
    session.add(row)
    await session.commit()
    return row


async def create_user(session, *, profile=None, **overrides):
    """`profile` overrides the fields of the user's creator profile."""
    defaults = {"google_sub": uuid4().hex, "display_name": "Maya Ortiz"}
    user = await insert_row(session, User, defaults, overrides)
    profile_defaults = {
        "user_id": user.id,
        "niches": ["beauty"],
        "niche_text": "sensitive skin",
        "platforms": [{"name": "tiktok", "followers": 21000, "handle": "mayaglows"}],
        "engagement_rate": Decimal("5.4"),
        "bio": "Honest routines for reactive skin.",
    }
    await insert_row(session, CreatorProfile, profile_defaults, profile or {})
    return user


async def create_brand(session, *, name="Dewleaf Skin", website=None, **overrides):
    website = website or f"https://{uuid4().hex}.example"
    defaults = {
        "name": name,
        "search_name": normalize_search_text(name),
        "category": "beauty",
        "description": "Fragrance-free skincare.",
        "website": website,
        "website_key": None if "owner_id" in overrides else get_website_key(website),
        "open_since": date(2025, 3, 1),
    }
    return await insert_row(session, Brand, defaults, overrides)


async def create_contact(session, brand, **overrides):
    defaults = {
        "brand_id": brand.id,
        "name": "Lena Park",
        "role": "Partnerships",
        "email": "lena@dewleaf.example",
    }
    return await insert_row(session, BrandContact, defaults, overrides)


async def create_event(session, brand, **overrides):
    defaults = {
        "brand_id": brand.id,
        "type": "launch",
        "headline": "Barrier serum launches",
        "event_date": get_current_date(),
        "source_url": "https://dewleaf.example/news",
    }
    return await insert_row(session, BrandEvent, defaults, overrides)


async def create_spark(session, event, **overrides):
    defaults = {
        "week_start": get_week_start(get_current_date()),
        "brand_id": event.brand_id,
        "event_id": event.id,
        "why_now": "Launch content is booked early.",
    }
    return await insert_row(session, Spark, defaults, overrides)


async def create_pitch(session, user, brand, **overrides):
    defaults = {
        "user_id": user.id,
        "brand_id": brand.id,
        "angle": "",
        "tone": "friendly",
        "subject": "A skin diary",
        "body": "Hi team, can I send an outline?",
    }
    return await insert_row(session, Pitch, defaults, overrides)
