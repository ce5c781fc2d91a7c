from pydantic import Field

from haulbook.core.schemas import Schema


class HealthStatus(Schema):
    is_redis_available: bool = Field(
        description="Without Redis, records are still saved, but live updates and jobs pause."
    )
