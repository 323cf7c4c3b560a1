"""All handed-in work of an assignment as one zip file, streamed in constant memory."""

from collections.abc import Iterator
from itertools import groupby
from uuid import UUID

from sqlalchemy import select
from zipstream import ZipStream

from ranzen.accounts.actor import Actor
from ranzen.accounts.models import Language, User
from ranzen.adapters.object_store import ObjectStore
from ranzen.assignments.access import require_assignment
from ranzen.assignments.models import Submission, SubmissionFile
from ranzen.assignments.portable_names import make_portable_name
from ranzen.context import ServiceContext
from ranzen.nodes.names import generate_name_candidates
from ranzen.spaces.models import SpaceRole
from ranzen.versions.models import Version

CHUNK_BYTES = 256 * 1024
OMISSION_NOTES = {
    Language.GERMAN: "Diese Datei fehlt, weil die Virenprüfung sie bisher nicht freigegeben hat.",
    Language.ENGLISH: "This file is missing because the virus scan has not cleared it.",
}


def build_archive(context: ServiceContext, actor: Actor, assignment_id: UUID) -> ZipStream:
    """The stream reads one object at a time and needs no database connection."""
    require_assignment(context, actor, assignment_id, SpaceRole.MANAGER)
    rows = context.session.execute(
        select(Submission.id, User.display_name, SubmissionFile.relative_path, Version)
        .join_from(Submission, User)
        .outerjoin(SubmissionFile)
        .outerjoin(Version, Version.id == SubmissionFile.version_id)
        .where(Submission.assignment_id == assignment_id, Submission.submitted_at.is_not(None))
        .order_by(User.display_name, Submission.id, SubmissionFile.relative_path)
    )
    # Without compression the size is known in advance, so a client can show its progress.
    archive = ZipStream(sized=True)
    used_paths: set[str] = set()
    for (_, student_name), files in groupby(rows, lambda row: (row.id, row.display_name)):
        directory = _allocate_path([student_name], used_paths, is_file=False)
        archive.mkdir(directory)
        for file in (row for row in files if row.Version is not None):
            if file.Version.is_clean:
                path = _allocate_path([directory, *file.relative_path.split("/")], used_paths)
                chunks = _stream_object(context.adapters.object_store, file.Version.object_key)
                archive.add(chunks, path, size=file.Version.size_bytes)
            else:
                names = [directory, *f"{file.relative_path}.txt".split("/")]
                archive.add(OMISSION_NOTES[actor.language], _allocate_path(names, used_paths))
    return archive


def _allocate_path(names: list[str], used_paths: set[str], *, is_file: bool = True) -> str:
    """Join `names` to a path that differs from all `used_paths` regardless of case."""
    *directory_names, name = map(make_portable_name, names)
    paths = (
        "/".join([*directory_names, candidate])
        for candidate in generate_name_candidates(name, is_file=is_file)
    )
    path = next(path for path in paths if path.lower() not in used_paths)
    used_paths.add(path.lower())
    return path


def _stream_object(object_store: ObjectStore, object_key: str) -> Iterator[bytes]:
    with object_store.open_object(object_key) as stream:
        while chunk := stream.read(CHUNK_BYTES):
            yield chunk
