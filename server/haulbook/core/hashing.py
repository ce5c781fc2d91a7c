import hashlib
import json

from pydantic_core import to_jsonable_python


def compute_content_hash(content: object) -> str:
    """Return the SHA-256 of `content` as canonical JSON."""
    canonical = json.dumps(to_jsonable_python(content), sort_keys=True, separators=(",", ":"))
    return hashlib.sha256(canonical.encode()).hexdigest()
