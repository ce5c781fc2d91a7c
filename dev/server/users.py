from functools import cache

from haulbook.auth.passwords import hash_password
from haulbook.core.context import Context
from haulbook.users.models import User
from haulbook.users.schemas import UserCreate
from haulbook.users.service import create_user

DEMO_PASSWORD = "haulbook-demo"


@cache
def get_demo_password_hash() -> str:
    return hash_password(DEMO_PASSWORD)


def create_demo_user(context: Context, details: UserCreate, *, active: bool = True) -> User:
    user = create_user(context, details)
    user.password_hash = get_demo_password_hash()
    user.active = active
    return user
