"""A valid request for every operation in the OpenAPI file, and the rows that they address."""

import json
from dataclasses import dataclass, field
from pathlib import Path
from urllib.parse import quote, urlencode

from pitchfinch.clock import get_current_time
from tests.support.api import put_entry
from tests.support.factories import create_brand, create_event, create_pitch, create_spark

PRIVATE_TEXT = "Private"
OPENAPI_PATHS = json.loads((Path(__file__).parents[2] / "openapi.json").read_text())["paths"]
OPERATIONS = {
    operation["operationId"]: operation | {"method": method.upper(), "path": path}
    for path, operations in OPENAPI_PATHS.items()
    for method, operation in operations.items()
}


@dataclass
class ApiRequest:
    """`parameters` has the path parameters and the query parameters."""

    parameters: dict = field(default_factory=dict)
    body: object = None


async def send_request(client, operation_id, request):
    """A body that is not bytes is sent as JSON, NaN and lone surrogates included."""
    operation = OPERATIONS[operation_id]
    path, query = operation["path"], {}
    for name, value in request.parameters.items():
        encoded_value = str(value).encode(errors="surrogatepass")
        if f"{{{name}}}" in path:
            path = path.replace(f"{{{name}}}", quote(encoded_value, safe=""))
        else:
            query[name] = encoded_value
    body = request.body
    return await client.request(
        operation["method"],
        f"{path}?{urlencode(query)}",
        content=body if isinstance(body, bytes | None) else json.dumps(body),
        headers={"Content-Type": "application/json"},
    )


async def create_valid_requests(session, client, user):
    """Give `user` a custom brand with a pitch and an entry. Return requests by operation id."""
    brand = await create_brand(session, name=f"{PRIVATE_TEXT} Bakery", owner_id=user.id)
    pitch = await create_pitch(session, user, brand, subject=PRIVATE_TEXT, body=PRIVATE_TEXT)
    await put_entry(client, brand, note=PRIVATE_TEXT)
    await create_spark(session, await create_event(session, await create_brand(session)))
    return build_account_requests() | build_resource_requests(str(brand.id), str(pitch.id))


def build_account_requests():
    profile = {
        "displayName": "Maya",
        "niches": ["food"],
        "nicheText": "sourdough",
        "platforms": [{"name": "tiktok", "followers": 100, "handle": "maya"}],
        "engagementRate": "4.5",
        "bio": "Bakes bread.",
        "portfolioUrl": "maya.example",
    }
    return {
        "get_health": ApiRequest(),
        "sign_in_with_google": ApiRequest(body={"idToken": "maya"}),
        "get_profile": ApiRequest(),
        "update_profile": ApiRequest(body=profile),
        "update_preferences": ApiRequest(body={"notificationsOn": True, "theme": "dark"}),
        "delete_account": ApiRequest(),
        "get_entitlement": ApiRequest(),
    }


def build_resource_requests(brand_id, pitch_id):
    brand = {"name": "Corner Bakery", "category": "food", "website": "corner.example"}
    brand |= {"description": "Rye bread.", "recentNews": "A second shop."}
    edit = {"updatedAt": get_current_time().isoformat(), "mutationId": None}
    entry = {"stage": "won", "note": "Signed", "dealValue": "120.50", "currency": "EUR"}
    entry |= {"sentPitchId": pitch_id, "archiveReason": None, "followUpCount": 1}
    generation = {"brandId": brand_id, "tone": "bold", "angle": "", "sparkId": None}
    return {
        "list_brands": ApiRequest({"category": "food", "q": "bakery", "new": True, "cursor": ""}),
        "create_custom_brand": ApiRequest(body=brand),
        "get_brand": ApiRequest({"id": brand_id}),
        "update_custom_brand": ApiRequest({"id": brand_id}, brand),
        "delete_custom_brand": ApiRequest({"id": brand_id}),
        "list_contacts": ApiRequest({"id": brand_id}),
        "get_spark_week": ApiRequest({"weekStart": ""}),
        "generate_pitch": ApiRequest(body=generation | {"followUpToPitchId": pitch_id}),
        "list_pitches": ApiRequest({"brandId": brand_id, "cursor": ""}),
        "update_pitch": ApiRequest({"id": pitch_id}, {"subject": "Hello", "body": "Hi team"}),
        "get_pipeline": ApiRequest(),
        "update_pipeline_entry": ApiRequest({"brandId": brand_id}, edit | entry),
        "delete_pipeline_entry": ApiRequest({"brandId": brand_id} | edit | {"mutationId": ""}),
    }
