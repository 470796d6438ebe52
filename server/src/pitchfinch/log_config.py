"""Log lines carry a request id, and never a token, key, contact or pitch text."""

import logging
import re
import traceback
from contextvars import ContextVar

LOG_FORMAT = "%(asctime)s %(levelname)s [%(request_id)s] %(name)s: %(message)s"
# An access line has the query string, in which a curator's search can name a contact.
QUERY_STRING_PATTERN = re.compile(r"\?\S*(?= HTTP/)")

current_request_id: ContextVar[str] = ContextVar("current_request_id", default="-")


class RequestLogFormatter(logging.Formatter):
    def format(self, record: logging.LogRecord) -> str:
        overrides = {"request_id": current_request_id.get(), "exc_info": None, "exc_text": None}
        line = super().format(logging.makeLogRecord(vars(record) | overrides))
        line = QUERY_STRING_PATTERN.sub("", line)
        error = record.exc_info[1] if record.exc_info else None
        return line if error is None else f"{line}\n{format_redacted_traceback(error)}"


def format_redacted_traceback(error: BaseException) -> str:
    """Omit the exception's message, in which PostgreSQL and Pydantic quote user data."""
    frames = "".join(traceback.format_tb(error.__traceback__))
    return f"{frames}{type(error).__module__}.{type(error).__qualname__}"


def configure_logging() -> None:
    """Call this after Uvicorn has configured its own loggers."""
    formatter = RequestLogFormatter(LOG_FORMAT)
    handler = logging.StreamHandler()
    logging.basicConfig(handlers=[handler], level=logging.WARNING)
    logging.getLogger("pitchfinch").setLevel(logging.INFO)
    uvicorn_handlers = [
        *logging.getLogger("uvicorn").handlers,
        *logging.getLogger("uvicorn.access").handlers,
    ]
    for configured_handler in [handler, *uvicorn_handlers]:
        configured_handler.setFormatter(formatter)
