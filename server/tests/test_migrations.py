from uuid import UUID

import pytest
from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect

from dev.database import create_alembic_config, create_temporary_database, migrate_database
from ranzen.database import Base, create_database_engine
from ranzen.editing.generations import VIEWED_RETENTION, find_open_generation, open_generation
from ranzen.nodes.models import Node
from tests.support.files import create_document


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


@pytest.mark.parametrize(("is_public", "stays_open"), [(True, False), (False, True)])
def test_revision_0003_closes_only_public_generations(
    settings, context, teacher, is_public, stays_open
):
    node = context.session.get(Node, UUID(create_document(teacher)["id"]))
    open_generation(context, node, VIEWED_RETENTION, is_public=is_public)
    context.commit()
    command.downgrade(create_alembic_config(settings.database_url), "0002")

    migrate_database(settings.database_url)

    assert bool(find_open_generation(context, node.id, is_public=is_public)) == stays_open
