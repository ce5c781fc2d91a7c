import os
import posixpath
from contextlib import suppress
from typing import BinaryIO

import fsspec
from fsspec.implementations.local import LocalFileSystem


class FileStorage:
    """Files in a local directory or an object store, addressed by server-generated keys."""

    def __init__(self, storage_url: str) -> None:
        self._filesystem, self._root = fsspec.url_to_fs(storage_url)

    def write_file(self, key: str, content: bytes) -> None:
        """Return once the file is durable, because a phone then deletes its own copy."""
        path = self._prepare_path(key)
        self._filesystem.pipe_file(path, content)
        # Windows can flush neither a read-only descriptor nor a directory.
        if isinstance(self._filesystem, LocalFileSystem) and os.name == "posix":
            _flush_to_disk(path)
            _flush_to_disk(posixpath.dirname(path))

    def read_file(self, key: str) -> bytes:
        content: bytes = self._filesystem.cat_file(self._get_path(key))
        return content

    def open_writer(self, key: str) -> BinaryIO:
        """Open a stream for a file too large to hold in memory. It may not be seekable."""
        writer: BinaryIO = self._filesystem.open(self._prepare_path(key), "wb")
        return writer

    def open_reader(self, key: str) -> BinaryIO:
        reader: BinaryIO = self._filesystem.open(self._get_path(key), "rb")
        return reader

    def delete_file(self, key: str) -> None:
        """Delete the file if it exists."""
        with suppress(FileNotFoundError):
            self._filesystem.rm_file(self._get_path(key))

    def _get_path(self, key: str) -> str:
        path: str = posixpath.join(self._root, key)
        return path

    def _prepare_path(self, key: str) -> str:
        path = self._get_path(key)
        self._filesystem.makedirs(posixpath.dirname(path), exist_ok=True)
        return path


def _flush_to_disk(path: str) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)
