from collections.abc import Callable

import structlog
from sqlalchemy import select

from ranzen.context import Runtime

logger = structlog.get_logger()


def list_unavailable_services(runtime: Runtime) -> list[str]:
    checks: dict[str, Callable[[], object]] = {
        "postgresql": lambda: _check_database(runtime),
        "redis": runtime.redis.ping,
        "objectStore": runtime.adapters.object_store.check_health,
        "virusScanner": runtime.adapters.virus_scanner.check_health,
    }
    unavailable_services = []
    for service, check_service in checks.items():
        try:
            check_service()
        except Exception as error:
            logger.warning("health_check_failed", service=service, error=str(error))
            unavailable_services.append(service)
    return unavailable_services


def _check_database(runtime: Runtime) -> None:
    with runtime.open_context() as context:
        context.session.execute(select(1))
