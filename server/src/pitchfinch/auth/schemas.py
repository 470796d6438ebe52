from uuid import UUID

from pydantic import Field

from pitchfinch.schemas import ApiModel, StorableText


class SignInRequest(ApiModel):
    id_token: StorableText = Field(min_length=1)


class SignInResponse(ApiModel):
    token: str
    user_id: UUID
    is_onboarded: bool
