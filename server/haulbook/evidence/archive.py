import hashlib
from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import BinaryIO
from zipfile import ZIP_DEFLATED, ZIP_STORED, ZipFile

from haulbook.core.csv_export import build_csv
from haulbook.evidence.records import Row

MANIFEST_NAME = "manifest-sha256.txt"


class Archive:
    """Writes a ZIP in bounded memory, with a manifest in the format of `sha256sum`.

    A ZIP accepts one member at a time, so text files grow in `staging_directory` until `finish`.
    """

    def __init__(self, zip_file: ZipFile, staging_directory: Path) -> None:
        self._zip_file = zip_file
        self._staging_directory = staging_directory
        self._staged_names: set[str] = set()

    def add_photo(self, name: str, content: bytes) -> None:
        self._zip_file.writestr(name, content, compress_type=ZIP_STORED)
        self._append_to_manifest(name, hashlib.sha256(content).hexdigest())

    def has_text_file(self, name: str) -> bool:
        return name in self._staged_names

    def append_text(self, name: str, text: str) -> None:
        self._staged_names.add(name)
        self._append_bytes(name, text.encode())

    def append_csv_row(self, name: str, row: Row) -> None:
        """Append `row`, after a header of its keys when it is the file's first."""
        header = list(row)
        content = build_csv(header, [list(row.values())])
        if self.has_text_file(name):
            content = content.removeprefix(build_csv(header, []))
        self._staged_names.add(name)
        self._append_bytes(name, content)

    def finish(self) -> None:
        for name in sorted(self._staged_names):
            path = self._staging_directory / name
            with path.open("rb") as file:
                self._append_to_manifest(name, hashlib.file_digest(file, "sha256").hexdigest())
            self._zip_file.write(path, name)
        self._zip_file.write(self._staging_directory / MANIFEST_NAME, MANIFEST_NAME)

    def _append_to_manifest(self, name: str, sha256: str) -> None:
        self._append_bytes(MANIFEST_NAME, f"{sha256}  {name}\n".encode())

    def _append_bytes(self, name: str, content: bytes) -> None:
        path = self._staging_directory / name
        path.parent.mkdir(exist_ok=True)
        with path.open("ab") as file:
            file.write(content)


@contextmanager
def open_archive(output: BinaryIO) -> Iterator[Archive]:
    with (
        TemporaryDirectory(prefix="haulbook-evidence-") as staging_directory,
        ZipFile(output, "w", ZIP_DEFLATED) as zip_file,
    ):
        archive = Archive(zip_file, Path(staging_directory))
        yield archive
        archive.finish()
