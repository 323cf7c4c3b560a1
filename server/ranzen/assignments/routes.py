from http import HTTPStatus

from flask import Response

from ranzen.assignments import archive, listing, service, submissions
from ranzen.assignments.schemas import (
    Assignment,
    AssignmentCreation,
    AssignmentUpdate,
    Submission,
    SubmissionSummary,
)
from ranzen.pagination import Page, PageQuery
from ranzen.schemas import IdPath
from ranzen.web import BINARY_BODY, create_blueprint, get_actor, get_context
from ranzen.web.zip_response import build_zip_response

blueprint = create_blueprint("assignments", __name__)


@blueprint.get("/spaces/<uuid:id>/assignments", responses={200: Page[Assignment]})
def list_space_assignments(path: IdPath, query: PageQuery) -> Page[Assignment]:
    """List a space's assignments, closed ones last and otherwise the latest due date first."""
    return listing.list_space_assignments(get_context(), get_actor(), path.id, query)


@blueprint.post("/spaces/<uuid:id>/assignments", responses={201: Assignment})
def create_assignment(path: IdPath, body: AssignmentCreation) -> tuple[Assignment, int]:
    assignment_id = service.create_assignment(get_context(), get_actor(), path.id, body)
    return listing.describe_assignment(
        get_context(), get_actor(), assignment_id
    ), HTTPStatus.CREATED


@blueprint.get("/assignments", responses={200: Page[Assignment]})
def list_open_assignments(query: PageQuery) -> Page[Assignment]:
    """List what the student has yet to hand in, by due date."""
    return listing.list_open_assignments(get_context(), get_actor(), query)


@blueprint.get("/assignments/<uuid:id>", responses={200: Assignment})
def get_assignment(path: IdPath) -> Assignment:
    return listing.describe_assignment(get_context(), get_actor(), path.id)


@blueprint.patch("/assignments/<uuid:id>", responses={200: Assignment})
def update_assignment(path: IdPath, body: AssignmentUpdate) -> Assignment:
    service.update_assignment(get_context(), get_actor(), path.id, body)
    return listing.describe_assignment(get_context(), get_actor(), path.id)


@blueprint.delete("/assignments/<uuid:id>", responses={204: None})
def delete_assignment(path: IdPath) -> None:
    """Delete the assignment and all its submissions permanently."""
    service.delete_assignment(get_context(), get_actor(), path.id)


@blueprint.put("/assignments/<uuid:id>/submission", responses={200: Submission})
def open_submission(path: IdPath) -> Submission:
    """Return the student's submission. The first call creates it with a copy of the template."""
    return submissions.open_submission(get_context(), get_actor(), path.id)


@blueprint.get("/assignments/<uuid:id>/submissions", responses={200: Page[SubmissionSummary]})
def list_submissions(path: IdPath) -> Page[SubmissionSummary]:
    """List every student with the status of their work, on a single page."""
    return listing.list_submissions(get_context(), get_actor(), path.id)


@blueprint.get("/assignments/<uuid:id>/archive", responses={200: BINARY_BODY})
def download_submissions(path: IdPath) -> Response:
    """Stream the handed-in versions as a zip file with one folder per student."""
    zip_archive = archive.build_archive(get_context(), get_actor(), path.id)
    return build_zip_response(zip_archive, "submissions.zip")


@blueprint.get("/submissions/<uuid:id>", responses={200: Submission})
def get_submission(path: IdPath) -> Submission:
    return submissions.get_submission(get_context(), get_actor(), path.id)


@blueprint.post("/submissions/<uuid:id>/submit", responses={200: Submission})
def submit_assignment(path: IdPath) -> Submission:
    """Save live edits, record the newest version of each file and return the receipt."""
    return submissions.submit_assignment(get_context(), get_actor(), path.id)


@blueprint.post("/submissions/<uuid:id>/withdraw", responses={200: Submission})
def withdraw_submission(path: IdPath) -> Submission:
    return submissions.withdraw_submission(get_context(), get_actor(), path.id)


@blueprint.post("/submissions/<uuid:id>/return", responses={200: Submission})
def return_submission(path: IdPath) -> Submission:
    return submissions.return_submission(get_context(), get_actor(), path.id)
