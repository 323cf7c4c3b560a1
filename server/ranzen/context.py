"""What a service function works with, in a request, job, socket handler or command alike."""

from collections.abc import Callable, Hashable, Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from functools import partial

import structlog
from flask_socketio import SocketIO
from redis import Redis
from sqlalchemy import Engine
from sqlalchemy.orm import Session

from ranzen.adapters import Adapters
from ranzen.settings import Settings

logger = structlog.get_logger()

Effect = Callable[[], object]


@dataclass(frozen=True)
class Runtime:
    """The connections and settings of one process."""

    settings: Settings
    adapters: Adapters
    engine: Engine
    redis: Redis
    socketio: SocketIO

    @contextmanager
    def open_context(self) -> Iterator["ServiceContext"]:
        """Yield a context that commits when the block ends, and rolls back if it raises."""
        context = ServiceContext(self)
        try:
            yield context
            context.commit()
        finally:
            context.close()


class ServiceContext:
    """A database session, and the effects that wait for the outcome of its transaction."""

    def __init__(self, runtime: Runtime) -> None:
        self.runtime = runtime
        self.settings = runtime.settings
        self.adapters = runtime.adapters
        self.session = Session(runtime.engine, expire_on_commit=False)
        self._commit_effects: dict[Hashable, Effect] = {}
        self._rollback_effects: list[Effect] = []
        self._retained_rows: set[object] = set()

    def retain_rows(self, *rows: object) -> None:
        """Let `session.get` find the rows without a query. The session holds them only weakly."""
        self._retained_rows.update(rows)

    def run_after_commit(self, effect: Effect, key: Hashable | None = None) -> None:
        """Run `effect` if the transaction commits. Effects with an equal `key` run once."""
        self._commit_effects[key or object()] = effect

    def run_after_rollback(self, effect: Callable[["ServiceContext"], object]) -> None:
        """Run `effect` in a new transaction unless this one commits."""

        def run_in_new_context() -> None:
            with self.runtime.open_context() as context:
                effect(context)

        self._rollback_effects.append(run_in_new_context)

    def commit(self) -> None:
        """Commit, return the connection to the pool and run the commit effects."""
        run_effects = self.commit_with_deferred_effects()
        run_effects()

    def commit_with_deferred_effects(self) -> Callable[[], None]:
        """Commit, and return the function that runs the commit effects."""
        self.session.commit()
        return self._end_transaction(list(self._commit_effects.values()))

    def rollback(self) -> None:
        self.session.rollback()
        run_effects = self._end_transaction(self._rollback_effects)
        run_effects()

    def close(self) -> None:
        """Discard whatever is not committed."""
        self.session.close()
        run_effects = self._end_transaction(self._rollback_effects)
        run_effects()

    def _end_transaction(self, effects: list[Effect]) -> Callable[[], None]:
        self._commit_effects = {}
        self._rollback_effects = []
        self._retained_rows.clear()
        return partial(_run_effects, effects)


def _run_effects(effects: list[Effect]) -> None:
    for effect in effects:
        try:
            effect()
        except Exception:
            # The transaction's outcome stands. Periodic jobs and refetching clients make up for a
            # lost job or event.
            logger.exception("transaction_effect_failed")
