"""Tells a school's admins of a virus. The mail names neither the file nor its uploader."""

from sqlalchemy import select

from ranzen.accounts.models import Language, Role, School, SchoolMembership, User
from ranzen.context import ServiceContext
from ranzen.mail.tasks import send_mail
from ranzen.scanning.models import ScanEvent

SUBJECTS = {
    Language.GERMAN: "Ranzen hat einen Virus blockiert",
    Language.ENGLISH: "Ranzen blocked a virus",
}
TEXTS = {
    Language.GERMAN: (
        "Hallo {name},\n\n"
        "die Virenprüfung hat eine hochgeladene Datei blockiert und gelöscht.\n\n"
        "Schule: {school_name}\nBefund: {signature}\n\n"
        "Datei und Person findest du in der App unter Konto > Verwaltung > Protokoll.\n"
    ),
    Language.ENGLISH: (
        "Hello {name},\n\n"
        "The virus scan blocked and deleted an uploaded file.\n\n"
        "School: {school_name}\nFinding: {signature}\n\n"
        "The app shows the file and the person under Account > Admin portal > Audit.\n"
    ),
}


def enqueue_virus_mails(context: ServiceContext, event: ScanEvent) -> None:
    admins = context.session.execute(
        select(User.email, User.language, User.display_name, School.name.label("school_name"))
        .join_from(User, SchoolMembership)
        .join(School)
        .where(School.id.in_(event.school_ids), SchoolMembership.role == Role.ADMIN)
        .where(User.active, User.email.is_not(None))
    )
    for admin in admins:
        text = TEXTS[admin.language].format(
            name=admin.display_name, school_name=admin.school_name, signature=event.signature
        )
        send_mail.enqueue(context, admin.email, SUBJECTS[admin.language], text)
