import pytest
from sqlalchemy import event as sqlalchemy_event

from pitchfinch.sparks.weeks import get_week_start
from tests.support.api import generate_pitch, put_entry
from tests.support.factories import (
    create_brand,
    create_contact,
    create_event,
    create_pitch,
    create_spark,
)
from tests.support.times import get_date_from_today


@pytest.fixture(params=[1, 5], autouse=True)
async def populate_tables(request, session, pro_client, pro_user, brand):
    """Every expected count below must hold for both row counts."""
    for index in range(request.param):
        other_brand = await create_brand(session)
        await create_contact(session, brand, email=f"contact{index}@dewleaf.example")
        await create_pitch(session, pro_user, other_brand)
        await create_spark(session, await create_event(session, other_brand))
        week_start = get_week_start(get_date_from_today(-7 * (index + 1)))
        await create_spark(session, await create_event(session, brand), week_start=week_start)
        await put_entry(pro_client, other_brand)
        await put_entry(pro_client, brand, stage=["pitched", "responded"][index % 2])


@pytest.fixture
def statements(app, populate_tables):
    executed = []

    def record_statement(connection, cursor, statement, *arguments):
        executed.append(statement)

    engine = app.state.engine.sync_engine
    sqlalchemy_event.listen(engine, "before_cursor_execute", record_statement)
    yield executed
    sqlalchemy_event.remove(engine, "before_cursor_execute", record_statement)


@pytest.mark.parametrize(
    ("path", "expected_count"),
    [
        ("/brands", 2),
        ("/brands/{id}", 3),
        ("/brands/{id}/contacts", 3),
        ("/sparks", 4),
        ("/pipeline", 2),
        ("/pitches", 2),
    ],
)
async def test_read_has_a_constant_statement_count(
    pro_client, brand, statements, path, expected_count
):
    (await pro_client.get(path.format(id=brand.id))).raise_for_status()

    assert len(statements) == expected_count


async def test_stage_move_has_a_constant_statement_count(pro_client, brand, statements):
    (await put_entry(pro_client, brand, stage="won", mutationId="first")).raise_for_status()

    assert len(statements) == 10


async def test_generation_has_a_constant_statement_count(pro_client, brand, statements):
    (await generate_pitch(pro_client, brand)).raise_for_status()

    assert len(statements) == 11
