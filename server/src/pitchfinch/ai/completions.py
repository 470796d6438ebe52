"""Reads the reply text from a chat-completions response."""

from pydantic import BaseModel, Field, ValidationError

from pitchfinch.ai.errors import AiError

INCOMPLETE_FINISH_REASONS = ("length", "content_filter")
REASONING_END_TAG = "</think>"


class Message(BaseModel):
    content: str
    refusal: str | None = None


class Choice(BaseModel):
    message: Message
    finish_reason: str | None = None


class Completion(BaseModel):
    choices: list[Choice] = Field(min_length=1)


def extract_reply_text(response_body: bytes) -> str:
    """Return the first choice's content, without any reasoning text that precedes it."""
    try:
        choice = Completion.model_validate_json(response_body).choices[0]
    except ValidationError:
        raise AiError("The AI provider's response has no message content.") from None
    if choice.message.refusal:
        raise AiError("The model refused the request.")
    if choice.finish_reason in INCOMPLETE_FINISH_REASONS:
        raise AiError(f"The model stopped with finish_reason {choice.finish_reason}.")
    return choice.message.content.rpartition(REASONING_END_TAG)[2].strip()
