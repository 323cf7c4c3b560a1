"""SQL building blocks of the permission queries."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, DateTime, SQLColumnExpression, Uuid, any_, bindparam, func
from sqlalchemy.sql.expression import SelectBase

from ranzen.clock import get_current_time

IdExpression = UUID | SQLColumnExpression[UUID]

# Evaluated at each execution, so a statement that contains it can be built once.
CURRENT_TIME = bindparam("current_time", callable_=get_current_time, type_=DateTime(timezone=True))
USER_ID_PARAMETER = bindparam("user_id", type_=Uuid())


def build_any_filter(column: SQLColumnExpression[Any], values: SelectBase) -> ColumnElement[bool]:
    """Like IN, but PostgreSQL can also use an index on `column` inside an OR."""
    return column == any_(func.array(values.scalar_subquery()))
