import asyncio

from sqlalchemy import func, select

from pitchfinch import database
from pitchfinch.accounts.models import User


async def test_burst_on_an_empty_pool_opens_few_connections_at_a_time(database_url, monkeypatch):
    connect_to_database = database.connect_to_database
    pending_counts = [0]

    async def record_connect(url):
        pending_counts.append(pending_counts[-1] + 1)
        connection = await connect_to_database(url)
        pending_counts.append(pending_counts[-1] - 1)
        return connection

    monkeypatch.setattr(database, "connect_to_database", record_connect)
    engine = database.create_database_engine(database_url)

    connections = await asyncio.gather(*(engine.connect().start() for _ in range(6)))

    await asyncio.gather(*(connection.close() for connection in connections))
    await engine.dispose()
    assert max(pending_counts) == database.MAX_CONCURRENT_CONNECTS


async def test_session_has_a_transaction_after_a_get_request(client, session):
    await client.get("/profile")

    session.add(User(google_sub="uncommitted"))
    await session.flush()
    await session.rollback()

    assert await session.scalar(select(func.count(User.id))) == 1
