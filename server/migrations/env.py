"""Alembic's entry point. It needs only DATABASE_URL."""

from alembic import context
from alembic.operations import ops

from ranzen.database import Base, create_database_engine
from ranzen.features import import_feature_modules
from ranzen.settings import DatabaseSettings, load_settings


def add_cyclic_foreign_keys(
    _context: object, _revision: object, scripts: list[ops.MigrationScript]
) -> None:
    """Autogenerate puts `use_alter` constraints into `create_table`, which skips them."""
    [upgrade], [downgrade] = scripts[0].upgrade_ops_list, scripts[0].downgrade_ops_list
    foreign_keys = [
        ops.CreateForeignKeyOp.from_constraint(constraint)
        for operation in upgrade.ops
        if isinstance(operation, ops.CreateTableOp)
        for constraint in Base.metadata.tables[operation.table_name].foreign_key_constraints
        if constraint.use_alter
    ]
    upgrade.ops.extend(foreign_keys)
    downgrade.ops[:0] = [foreign_key.reverse() for foreign_key in foreign_keys]


import_feature_modules("models")

database_url = context.config.attributes.get("database_url")
engine = create_database_engine(database_url or load_settings(DatabaseSettings).database_url)
with engine.connect() as connection:
    context.configure(
        connection=connection,
        target_metadata=Base.metadata,
        process_revision_directives=add_cyclic_foreign_keys,
    )
    with context.begin_transaction():
        context.run_migrations()
engine.dispose()
