"""Writes the fake model's emails and whyNow texts from a prompt's facts."""

import json
from datetime import date
from typing import Any

Facts = dict[str, Any]

PLATFORM_LABELS = {"instagram": "Instagram", "tiktok": "TikTok", "youtube": "YouTube"}
GREETINGS = {"friendly": "Hi {} team,", "professional": "Dear {} team,", "bold": "{} team,"}
QUESTIONS = {
    "friendly": "Can I send you a short outline?",
    "professional": "May I send a one-page outline for your review?",
    "bold": "Shall I send the outline today?",
}
# Pairs of subject and content idea. A regeneration takes the next pair.
PITCH_VARIANTS = (
    ("A 7-day diary idea", "a 7-day diary that shows how your product fits a real routine"),
    ("A first-impressions video", "an unscripted first-impressions video, cut for your own ads"),
    ("Three short videos for you", "three short videos that each answer a common buyer question"),
)
FOLLOW_UP_OPENINGS = (
    "I’m following up on the content idea I sent over.",
    "A quick note in case my last email got buried.",
)
WHY_NOW_TEXTS = {
    "launch": "A launch needs fresh content from real people, and {} is booking it. "
    "Offer a first-look video that they can share with the release.",
    "campaign": "A campaign gives {} a theme to fill with creator posts. "
    "Pitch one short video that takes the theme into your own routine.",
    "news": "This news puts {} in front of new people. "
    "Offer a one-minute explainer on what it means for your audience.",
}


def write_reply(facts: Facts) -> str:
    if "creator" not in facts:
        return WHY_NOW_TEXTS[facts["event"]["type"]].format(facts["brand"]["name"])
    subject, paragraphs = write_follow_up(facts) if "sentEmail" in facts else write_pitch(facts)
    greeting = GREETINGS[facts["tone"]].format(facts["brand"]["name"])
    body = "\n\n".join([greeting, *paragraphs, QUESTIONS[facts["tone"]]])
    return json.dumps({"subject": subject, "body": body})


def choose_variant_index(facts: Facts, variant_texts: list[str]) -> int:
    previous_body = facts.get("previousVersion", {}).get("body", "")
    used_index = next((i for i, text in enumerate(variant_texts) if text in previous_body), -1)
    return (used_index + 1) % len(variant_texts)


def write_pitch(facts: Facts) -> tuple[str, list[str]]:
    subject, idea = PITCH_VARIANTS[choose_variant_index(facts, [i for _, i in PITCH_VARIANTS])]
    opening = describe_news(facts) or "I’m writing because your brand suits my audience."
    offer = f"{describe_audience(facts['creator'])} I’d like to film {idea}."
    angle = facts.get("angle", "").rstrip(".")
    if angle and angle != facts.get("event", {}).get("headline"):
        offer += f" My angle: {angle}."
    return subject, [opening, offer]


def write_follow_up(facts: Facts) -> tuple[str, list[str]]:
    opening = FOLLOW_UP_OPENINGS[choose_variant_index(facts, list(FOLLOW_UP_OPENINGS))]
    subject = f"Re: {facts['sentEmail']['subject'].removeprefix('Re: ')[:100]}"
    reason = describe_news(facts) or "I’d still love to make it for you, and can start soon."
    return subject, [f"{opening} {reason}"]


def describe_news(facts: Facts) -> str | None:
    if event := facts.get("event"):
        day = date.fromisoformat(event["date"])
        news = f"your news for {day:%B} {day.day}: {event['headline']}"
    elif recent_news := facts.get("recentNews"):
        news = f"your news: {recent_news}"
    else:
        return None
    return f"I saw {news.rstrip('.')}. It’s just what my audience asks me about."


def describe_audience(creator: Facts) -> str:
    sentence = f"I make videos about {creator['nicheText'] or ' and '.join(creator['niches'])}"
    if followers := creator["followers"]:
        platform_name = max(followers, key=followers.get)
        label = PLATFORM_LABELS.get(platform_name, "my channel")
        sentence += f" for {followers[platform_name]:,} followers on {label}"
    if engagement_rate := creator["engagementRatePercent"]:
        sentence += f", with {engagement_rate:g}% engagement"
    return f"{sentence}."
