"""All handed-in work of an assignment as one zip file with a folder per student."""

from itertools import groupby
from uuid import UUID

from sqlalchemy import select

from ranzen.accounts.actor import Actor
from ranzen.accounts.models import Language, User
from ranzen.assignments.access import require_assignment
from ranzen.assignments.models import Submission, SubmissionFile
from ranzen.context import ServiceContext
from ranzen.spaces.models import SpaceRole
from ranzen.versions.models import Version
from ranzen.zip_archive import ZipArchive

OMISSION_NOTES = {
    Language.GERMAN: "Diese Datei fehlt, weil die Virenprüfung sie bisher nicht freigegeben hat.",
    Language.ENGLISH: "This file is missing because the virus scan has not cleared it.",
}


def build_archive(context: ServiceContext, actor: Actor, assignment_id: UUID) -> ZipArchive:
    require_assignment(context, actor, assignment_id, SpaceRole.MANAGER)
    rows = context.session.execute(
        select(Submission.id, User.display_name, SubmissionFile.relative_path, Version)
        .join_from(Submission, User)
        .outerjoin(SubmissionFile)
        .outerjoin(Version, Version.id == SubmissionFile.version_id)
        .where(Submission.assignment_id == assignment_id, Submission.submitted_at.is_not(None))
        .order_by(User.display_name, Submission.id, SubmissionFile.relative_path)
    )
    archive = ZipArchive(context.adapters.object_store)
    for (_, student_name), files in groupby(rows, lambda row: (row.id, row.display_name)):
        folder_names = archive.add_folder([student_name])
        for file in (row for row in files if row.Version is not None):
            *names, file_name = [*folder_names, *str(file.relative_path).split("/")]
            version: Version = file.Version
            if version.is_clean:
                archive.add_object([*names, file_name], version.object_key, version.size_bytes)
            else:
                archive.add_text([*names, f"{file_name}.txt"], OMISSION_NOTES[actor.language])
    return archive
