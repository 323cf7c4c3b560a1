from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from dev.database import create_alembic_config, create_temporary_database, migrate_database
from ranzen.database import Base, create_database_engine


def test_migrations_match_the_models(context):
    migration_context = MigrationContext.configure(context.session.connection())

    assert compare_metadata(migration_context, Base.metadata) == []


def test_all_migrations_can_be_reverted(settings):
    with create_temporary_database(settings.database_url) as database_url:
        migrate_database(database_url)

        command.downgrade(create_alembic_config(database_url), "base")

        engine = create_database_engine(database_url)
        assert inspect(engine).get_table_names() == ["alembic_version"]
        engine.dispose()
