"""API requests that several test modules share."""

from pitchfinch.clock import get_current_time


def get_error(response):
    return response.status_code, response.json()["code"]


async def generate_pitch(client, brand, **fields):
    body = {"brandId": brand.id, "tone": "friendly"} | fields
    return await client.post("/pitches/generate", json={k: str(v) for k, v in body.items()})


async def get_remaining_generations(client):
    return (await client.get("/entitlement")).json()["remainingGenerations"]


async def put_entry(client, brand, at=None, **fields):
    updated_at = (at or get_current_time()).isoformat()
    return await client.put(f"/pipeline/{brand.id}", json={"updatedAt": updated_at} | fields)


async def delete_entry(client, brand, at=None, **parameters):
    parameters["updatedAt"] = (at or get_current_time()).isoformat()
    return await client.delete(f"/pipeline/{brand.id}", params=parameters)


async def list_items(client, path, **parameters):
    response = await client.get(path, params=parameters)
    return response.raise_for_status().json()["items"]


async def list_all_pages(client, path, **parameters):
    pages = [(await client.get(path, params=parameters)).json()]
    while cursor := pages[-1]["nextCursor"]:
        pages.append((await client.get(path, params=parameters | {"cursor": cursor})).json())
    return [page["items"] for page in pages]
