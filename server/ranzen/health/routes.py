from typing import Literal

from ranzen.errors import ServiceUnavailableError
from ranzen.health.service import list_unavailable_services
from ranzen.schemas import ApiModel
from ranzen.web import allow_anonymous, create_blueprint, get_runtime

blueprint = create_blueprint("health", __name__)


class HealthResponse(ApiModel):
    status: Literal["ok"] = "ok"


@blueprint.get("/health", responses={200: HealthResponse})
@allow_anonymous
def get_readiness() -> HealthResponse:
    """Answer 200 if every backing service works, else 503 with their names."""
    if services := list_unavailable_services(get_runtime()):
        raise ServiceUnavailableError(f"services={services} are unavailable", services=[*services])
    return HealthResponse()


@blueprint.get("/health/live", responses={200: HealthResponse})
@allow_anonymous
def get_liveness() -> HealthResponse:
    """Answer 200 while this worker handles requests."""
    return HealthResponse()
