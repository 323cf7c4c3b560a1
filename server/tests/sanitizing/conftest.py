import pytest

from ranzen.sanitizing.files import sanitize_file


@pytest.fixture
def sanitize(tmp_path):
    """Returns a function that returns the sanitized copy of a file's content."""

    def sanitize_content(content):
        (tmp_path / "source").write_bytes(content)
        sanitize_file(tmp_path / "source", tmp_path / "output")
        return (tmp_path / "output").read_bytes()

    return sanitize_content
