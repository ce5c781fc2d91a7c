from haulbook.auth.schemas import Password
from haulbook.core.schemas import RequestSchema


class DeletionRequest(RequestSchema):
    current_password: Password
