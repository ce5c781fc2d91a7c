import os

from haulbook.core.storage import FileStorage


def test_local_file_and_its_directory_are_flushed_to_disk(tmp_path, monkeypatch):
    flushed_inodes = []
    monkeypatch.setattr(os, "fsync", lambda file: flushed_inodes.append(os.fstat(file).st_ino))

    FileStorage(str(tmp_path)).write_file("photos/brakes", b"content")

    paths = [tmp_path / "photos/brakes", tmp_path / "photos"]
    assert flushed_inodes == [path.stat().st_ino for path in paths]
