"""One JSON object per line on stderr, for this server's events and those of its libraries."""

import logging
import re

import structlog
from structlog.typing import EventDict, Processor

# PostgreSQL quotes row values in an error's details, and gunicorn quotes the request's address.
PERSONAL_DATA_PATTERN = re.compile(r"(DETAIL:|Error handling request|Invalid request) .*")


def redact_personal_data(_logger: object, _method_name: str, entry: EventDict) -> EventDict:
    for key in entry.keys() & {"event", "error", "exception"}:
        entry[key] = PERSONAL_DATA_PATTERN.sub(r"\1 [redacted]", str(entry[key]))
    return entry


def configure_logging(level: str) -> None:
    shared_processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.stdlib.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
    ]
    structlog.configure(
        processors=[
            structlog.stdlib.filter_by_level,
            *shared_processors,
            structlog.stdlib.ProcessorFormatter.wrap_for_formatter,
        ],
        logger_factory=structlog.stdlib.LoggerFactory(),
        cache_logger_on_first_use=True,
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            foreign_pre_chain=shared_processors,
            processors=[
                structlog.stdlib.ProcessorFormatter.remove_processors_meta,
                structlog.processors.format_exc_info,
                redact_personal_data,
                structlog.processors.JSONRenderer(),
            ],
        )
    )
    logging.basicConfig(level=level, handlers=[handler])
    # Without a level, these add a plain-text handler. At INFO, they log each message's content.
    for name in ("socketio.server", "engineio.server"):
        logging.getLogger(name).setLevel(logging.ERROR)
