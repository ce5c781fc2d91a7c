import posixpath

import fsspec


class FileStorage:
    """Files in a local directory or an object store, addressed by server-generated keys."""

    def __init__(self, storage_url: str) -> None:
        self._filesystem, self._root = fsspec.url_to_fs(storage_url)

    def write_file(self, key: str, content: bytes) -> None:
        path = posixpath.join(self._root, key)
        self._filesystem.makedirs(posixpath.dirname(path), exist_ok=True)
        self._filesystem.pipe_file(path, content)

    def read_file(self, key: str) -> bytes:
        content: bytes = self._filesystem.cat_file(posixpath.join(self._root, key))
        return content
