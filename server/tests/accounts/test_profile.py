import pytest

PROFILE = {
    "displayName": "Noor Haddad",
    "niches": ["food", "lifestyle"],
    "nicheText": "weeknight dinners",
    "platforms": [{"name": "instagram", "followers": 8200, "handle": "noorcooks"}],
    "engagementRate": "4.50",
    "bio": "Fifteen-minute meals.",
    "portfolioUrl": "https://noor.example/work",
}


async def test_saved_profile_is_returned_by_the_next_read(client):
    await client.put("/profile", json=PROFILE)

    response = await client.get("/profile")

    assert PROFILE.items() <= response.json().items()


async def test_only_the_display_name_is_required(client):
    response = await client.put("/profile", json={"displayName": "Noor"})

    assert response.status_code == 200


async def test_engagement_rate_is_accepted_as_a_number(client):
    response = await client.put("/profile", json=PROFILE | {"engagementRate": 5.4})

    assert response.json()["engagementRate"] == "5.40"


async def test_portfolio_url_without_a_scheme_gets_https(client):
    response = await client.put("/profile", json=PROFILE | {"portfolioUrl": "noor.example"})

    assert response.json()["portfolioUrl"] == "https://noor.example"


async def test_length_limits_count_code_points(client):
    response = await client.put("/profile", json=PROFILE | {"bio": "😀" * 280})

    assert response.status_code == 200


@pytest.mark.parametrize(
    ("override", "expected_field"),
    [
        ({"displayName": "  "}, "displayName"),
        ({"niches": ["food", "tech", "beauty", "fitness"]}, "niches"),
        ({"nicheText": "x" * 61}, "nicheText"),
        ({"platforms": [{"name": "tiktok", "followers": -1}]}, "platforms.0.followers"),
        ({"platforms": [{"name": "tiktok", "followers": 1.5}]}, "platforms.0.followers"),
        ({"platforms": [{"name": "tiktok", "followers": 10**9 + 1}]}, "platforms.0.followers"),
        ({"platforms": [{"name": "tiktok", "followers": 1}] * 2}, "platforms"),
        ({"engagementRate": "100.01"}, "engagementRate"),
        ({"engagementRate": "5.432"}, "engagementRate"),
        ({"bio": "x" * 281}, "bio"),
        ({"bio": "a\x00b"}, "bio"),
        ({"portfolioUrl": "javascript:alert(1)"}, "portfolioUrl"),
        ({"portfolioUrl": "noor@mail.example"}, "portfolioUrl"),
    ],
)
async def test_invalid_field_is_named_in_the_error(client, override, expected_field):
    response = await client.put("/profile", json=PROFILE | override)

    assert response.status_code == 422
    assert list(response.json()["fieldErrors"]) == [expected_field]


async def test_preferences_are_stored(client):
    preferences = {"notificationsOn": True, "theme": "dark"}
    await client.put("/profile/preferences", json=preferences)

    response = await client.get("/profile")

    assert preferences.items() <= response.json().items()
