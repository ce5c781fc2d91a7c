import hashlib

from pydantic_core import to_json


def compute_hash(value: object) -> str:
    """Return a digest that tells whether `value` has changed since it was last exchanged."""
    return hashlib.sha256(to_json(value)).hexdigest()
