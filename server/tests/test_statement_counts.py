import pytest
from sqlalchemy import event as sqlalchemy_event

from pitchfinch.brands.models import Brand
from pitchfinch.sparks.weeks import get_week_start
from tests.support.api import put_entry
from tests.support.factories import (
    create_brand,
    create_contact,
    create_event,
    create_pitch,
    create_spark,
)
from tests.support.operations import OPERATIONS, send_request
from tests.support.times import get_date_from_today

# In this order, no request deletes a row that a later one addresses.
EXPECTED_COUNTS = {
    "get_health": 1,
    "sign_in_with_google": 2,
    "get_profile": 2,
    "update_profile": 4,
    "update_preferences": 3,
    "get_entitlement": 1,
    "list_brands": 2,
    "create_custom_brand": 6,
    "get_brand": 3,
    "update_custom_brand": 6,
    "list_contacts": 3,
    "get_spark_week": 4,
    "generate_pitch": 11,
    "list_pitches": 2,
    "update_pitch": 4,
    "get_pipeline": 2,
    "update_pipeline_entry": 9,
    "delete_pipeline_entry": 5,
    "delete_custom_brand": 4,
    "delete_account": 2,
}


@pytest.fixture(params=[1, 5])
async def populate_tables(request, session, pro_client, pro_user, valid_requests):
    """Every list that the requests read gets `request.param` more rows."""
    brand = await session.get(Brand, valid_requests["get_brand"].parameters["id"])
    for index in range(request.param):
        other_brand = await create_brand(session, name="Other Bakery", category="food")
        await create_contact(session, brand, email=f"contact{index}@dewleaf.example")
        await create_event(session, brand)
        await create_pitch(session, pro_user, brand)
        await put_entry(pro_client, other_brand)
        for day in (get_date_from_today(0), get_date_from_today(-7 * (index + 1))):
            event = await create_event(session, other_brand)
            await create_spark(session, event, week_start=get_week_start(day))


@pytest.fixture
def statements(app):
    executed = []

    def record_statement(connection, cursor, statement, *arguments):
        executed.append(statement)

    engine = app.state.engine.sync_engine
    sqlalchemy_event.listen(engine, "before_cursor_execute", record_statement)
    yield executed
    sqlalchemy_event.remove(engine, "before_cursor_execute", record_statement)


def test_every_operation_has_an_expected_count():
    assert EXPECTED_COUNTS.keys() == OPERATIONS.keys()


@pytest.mark.usefixtures("populate_tables")
async def test_statement_counts_do_not_depend_on_row_counts(pro_client, valid_requests, statements):
    counts = {}
    for name in EXPECTED_COUNTS:
        statements.clear()
        (await send_request(pro_client, name, valid_requests[name])).raise_for_status()
        counts[name] = len(statements)

    assert counts == EXPECTED_COUNTS
