from pitchfinch.app import Services, create_app
from pitchfinch.models import metadata


async def delete_all_rows(engine):
    async with engine.begin() as connection:
        for table in reversed(metadata.sorted_tables):
            await connection.execute(table.delete())


def create_app_on_database(app, database_url):
    """Return a copy of `app` that has its own connection pool."""
    settings = app.state.settings.model_copy(update={"database_url": database_url})
    return create_app(settings, Services(app.state.identity_verifier, app.state.ai_client))
