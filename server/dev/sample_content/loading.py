from dataclasses import replace
from datetime import timedelta

import time_machine
from flask import Flask
from sqlalchemy import select

from dev.app import create_dev_adapters
from dev.fake_directory.records import build_person_record
from dev.fake_directory.sample_people import create_sample_people
from dev.fake_job_queue import FakeJobQueue
from dev.fake_virus_scanner import EICAR
from dev.sample_content.sample_user import SampleUser
from dev.sample_content.text_documents import PACKING_LIST, create_parent_letter
from dev.settings import DevSettings
from ranzen.accounts.models import Group, User
from ranzen.adapters.schulconnex import PersonRecord
from ranzen.app import create_app
from ranzen.auth.sessions import revoke_user_sessions
from ranzen.clock import get_current_time
from ranzen.user_directory.accounts import build_account
from ranzen.user_directory.provisioning import provision_accounts
from ranzen.web import get_runtime

LETTER_NAME = "Elternbrief Wandertag.docx"


def load_sample_content(settings: DevSettings) -> None:
    """Fill a database that has no users yet."""
    job_queue = FakeJobQueue()
    app = create_app(settings, replace(create_dev_adapters(settings), job_queue=job_queue))
    runtime = get_runtime(app)
    with runtime.open_context() as context:
        if context.session.scalar(select(User.id).limit(1)):
            return
        print("Loading sample content ...", flush=True)
        records = map(PersonRecord.model_validate, map(build_person_record, create_sample_people()))
        with time_machine.travel(get_current_time() - timedelta(days=10)):
            users = provision_accounts(context, list(filter(None, map(build_account, records))))

    school = SampleSchool(app, job_queue)
    for age, add_content in (
        (timedelta(days=9, hours=3), school.add_staff_spaces),
        (timedelta(days=5, hours=1), school.add_teacher_files),
        (timedelta(days=3, hours=5), school.add_class_space),
        (timedelta(days=2), school.add_student_files),
        (timedelta(days=1), school.add_letter_draft),
        (timedelta(hours=3), school.add_homework),
        (timedelta(minutes=5), school.finish_letter),
    ):
        with time_machine.travel(get_current_time() - age):
            add_content()
    with runtime.open_context() as context:
        revoke_user_sessions(context, [user.id for user in users])


class SampleSchool:
    def __init__(self, app: Flask, job_queue: FakeJobQueue) -> None:
        self.admin = SampleUser(app, job_queue, "test-admin")
        self.teacher = SampleUser(app, job_queue, "test-teacher")
        self.colleague = SampleUser(app, job_queue, "tobias.brandt")
        self.external_teacher = SampleUser(app, job_queue, "test-external")
        self.student = SampleUser(app, job_queue, "test-student")
        self.classmates = [SampleUser(app, job_queue, f"student-8b-{number}") for number in (1, 2)]
        with get_runtime(app).open_context() as context:
            class_ids = select(Group.id).where(Group.directory_id == "8b")
            self.class_id = context.session.scalars(class_ids).one()

    def add_staff_spaces(self) -> None:
        editors = {f"members/{user.id}": "editor" for user in (self.teacher, self.colleague)}
        root_id = self.admin.create_space("Kollegium", "staff", editors)["rootNodeId"]
        self.admin.create_folder("Formulare", root_id)
        self.admin.upload_file("Protokoll Gesamtkonferenz.docx", root_id, ["konferenz"])
        self.admin.create_folder("Schulentwicklung")
        house_rules_id = self.admin.upload_file("Hausordnung.pdf")
        self.admin.share_node(house_rules_id, "user", self.teacher.id, "view")

        space = self.external_teacher.create_space("Robotik-Wettbewerb", "crossSchool", editors)
        self.external_teacher.upload_file("Bauplan Linienfolger.docx", space["rootNodeId"])

    def add_teacher_files(self) -> None:
        teacher = self.teacher
        folder_id = teacher.create_folder("Mathematik 8b")
        teacher.create_folder("Klassenarbeiten", folder_id)
        teacher.upload_file("Stundenplanung.md", folder_id)
        self.worksheet_id = teacher.upload_file(
            "Übung Bruchgleichungen.docx", folder_id, ["algebra"]
        )
        teacher.upload_file("Messwerte Pendel.xlsx", tags=["physik"])
        teacher.upload_file("Referat Vulkane.pptx", tags=["erdkunde"])
        teacher.upload_file("Tafelbild.jpg", tags=["geometrie"])
        handout_id = teacher.upload_file("Satz des Pythagoras.pdf", tags=["geometrie"])
        teacher.share_node(handout_id, "class", self.class_id, "view")
        trashed_id = teacher.create_folder("Alte Sitzpläne")
        teacher.call_api("PATCH", f"/nodes/{trashed_id}", json={"deleted": True})

    def add_class_space(self) -> None:
        roles = {f"groups/{self.class_id}": "editor", f"members/{self.colleague.id}": "manager"}
        self.class_space = self.teacher.create_space("Klasse 8b", "class", roles)
        root_id = self.class_space["rootNodeId"]
        for name in ("Gruppenarbeit", "Wandertag"):
            self.teacher.create_folder(name, root_id)
        self.student.upload_file("Klassenkasse.xlsx", root_id)

    def add_student_files(self) -> None:
        student = self.student
        student.upload_file("Vokabeln Unit 4.txt", student.create_folder("Englisch"))
        presentation_id = student.upload_file("Referat Vulkane.pptx", tags=["erdkunde"])
        student.share_node(presentation_id, "user", self.classmates[1].id, "edit")
        journal_id = student.upload_file("Lesetagebuch Krabat.docx", tags=["deutsch"])
        student.share_node(journal_id, "user", self.teacher.id, "comment")
        self.teacher.add_comment(journal_id, "Gute Fragen, Emma! Ergänze noch eine Textstelle.")
        self.classmates[0].call_api("POST", "/uploads?name=Spiel-Mod.zip", data=EICAR)

    def add_letter_draft(self) -> None:
        self.letter_id = self.teacher.upload_file(LETTER_NAME, tags=["eltern", "ausflug"])
        self.teacher.share_node(self.letter_id, "user", self.colleague.id, "edit")
        self.teacher.share_node(self.letter_id, "user", self.admin.id, "comment")
        self._revise_letter(self.colleague, create_parent_letter(PACKING_LIST[:2]))
        self.colleague.add_comment(self.letter_id, "Fährt der Bus wirklich schon um 8 Uhr?")

    def add_homework(self) -> None:
        body = {
            "title": "Bruchgleichungen",
            "instructions": "Löse beide Aufgaben und schreibe deinen Rechenweg auf.",
            "dueAt": (get_current_time() + timedelta(days=4))
            .replace(hour=17, minute=0)
            .isoformat(),
            "templateNodeId": self.worksheet_id,
        }
        assignments_path = f"/spaces/{self.class_space['id']}/assignments"
        assignment = self.teacher.call_api("POST", assignments_path, json=body)
        for classmate in self.classmates:
            submission = classmate.call_api("PUT", f"/assignments/{assignment['id']}/submission")
            classmate.call_api("POST", f"/submissions/{submission['id']}/submit")

    def finish_letter(self) -> None:
        self.admin.add_comment(
            self.letter_id, "Ja, sonst schafft ihr die Führung um halb elf nicht."
        )
        self.teacher.add_comment(self.letter_id, "Ich habe noch die Packliste ergänzt.")
        self._revise_letter(self.teacher, create_parent_letter())
        self.teacher.share_node(self.letter_id, "class", self.class_id, "view")

    def _revise_letter(self, author: SampleUser, content: bytes) -> None:
        query = {"id": self.letter_id, "name": LETTER_NAME}
        author.call_api("POST", "/uploads", query_string=query, data=content)
