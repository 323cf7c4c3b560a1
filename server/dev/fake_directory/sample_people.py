"""Invented people. A person's directory id is also their login name."""

import re

from dev.fake_directory.records import FakeAffiliation, FakeGroup, FakePerson, FakeSchool

SAMPLE_SCHOOL = FakeSchool("gymnasium-am-see", "Gymnasium am See", "NI_68020")
SECOND_SCHOOL = FakeSchool("gesamtschule-nord", "Gesamtschule Nord", "NI_82715")
CLASS_8B = FakeGroup("8b", "8b")
CLASS_10A = FakeGroup("10a", "10a")
ROBOTICS_COURSE = FakeGroup("robotik", "Robotik-AG", "Kurs")
CLASS_7A = FakeGroup("7a", "7a")

SAMPLE_CODES = ("test-admin", "test-teacher", "test-student", "test-external", "test-disabled")
GENERATED_CODE = re.compile(
    r"test-(?P<role>admin|teacher|student|external|disabled)"
    r"(?:-(?P<suffix>[^@]+))?(?:@(?P<school>[\w-]+))?"
)
DIRECTORY_ROLES = {
    "admin": "OrgAdmin",
    "teacher": "Lehr",
    "student": "Lern",
    "external": "Lehr",
    "disabled": "Lern",
}
PAST_DELETION_TIME = "2020-07-31T22:00:00Z"

STUDENTS_OF_8B = """
    Ben Hoffmann, Mia Fischer, Elias Wagner, Zeynep Yılmaz, Noah Becker, Hannah Schäfer,
    Finn Koch, Sofia Rossi, Paul Richter, Lina Klein, Yusuf Demir, Clara Wolf, Luis Schröder,
    Amira Haddad, Felix Neumann, Marie Schwarz, Jakub Nowak, Leonie Zimmermann, Anton Braun,
    Ida Krüger, Minh Nguyen, Frieda Hartmann, Oskar Lange, Daryna Kovalenko, Theo Werner,
    Lukas Müller
"""
STUDENTS_OF_10A = """
    Lukas Müller, Johanna Krause, Emre Öztürk, Charlotte Meier, David Lehmann, Nele Köhler,
    Moritz Herrmann, Aylin Çelik, Julian König, Greta Walter, Samuel Mayer, Alina Petrova,
    Niklas Huber, Pia Kaiser, Karim Mansour, Lotta Fuchs, Tim Peters, Eleni Papadaki,
    Jannik Möller, Merle Weiß, Vincent Jung, Sarah Hahn, Mats Vogel, Ronja Günther
"""


def create_sample_people() -> list[FakePerson]:
    return [
        _create_staff("test-admin", "Maria Weber", SAMPLE_SCHOOL, "OrgAdmin"),
        _create_staff("test-teacher", "Lena Kaya", SAMPLE_SCHOOL, "Lehr", CLASS_8B, CLASS_10A),
        _create_staff("tobias.brandt", "Tobias Brandt", SAMPLE_SCHOOL, "Lehr", ROBOTICS_COURSE),
        _create_staff("sabine.lorenz", "Sabine Lorenz", SAMPLE_SCHOOL, "Lehr"),
        _create_staff("ulrich.seidel", "Ulrich Seidel", SAMPLE_SCHOOL, "Leit"),
        _create_staff("test-external", "Jonas Albrecht", SECOND_SCHOOL, "Lehr"),
        _create_staff("nadine.franke", "Nadine Franke", SECOND_SCHOOL, "OrgAdmin"),
        _create_student("test-student", "Emma Schneider", CLASS_8B, ROBOTICS_COURSE),
        FakePerson(
            "test-disabled",
            "Max Berger",
            [FakeAffiliation(SAMPLE_SCHOOL, "Lern", deletion_time=PAST_DELETION_TIME)],
        ),
        *_create_class(CLASS_8B, STUDENTS_OF_8B),
        *_create_class(CLASS_10A, STUDENTS_OF_10A),
    ]


def create_person_from_code(code: str) -> FakePerson | None:
    """Create the person for `test-<role>[-<suffix>][@<school>]`.

    `@<school>` names a separate school, whose students are in class 7a. A suffix with a dot, such
    as `mia.sommer`, becomes the person's name.
    """
    match = GENERATED_CODE.fullmatch(code)
    if match is None:
        return None
    role, suffix, school_key = match["role"], match["suffix"] or "Test", match["school"]
    affiliation = FakeAffiliation(
        school=SECOND_SCHOOL if role == "external" else SAMPLE_SCHOOL,
        role=DIRECTORY_ROLES[role],
        deletion_time=PAST_DELETION_TIME if role == "disabled" else None,
    )
    if school_key:
        affiliation.school = FakeSchool(f"school-{school_key}", "Schule am Park")
        affiliation.groups = [CLASS_7A] if role == "student" else []
    name = suffix.replace(".", " ").title() if "." in suffix else f"{role.title()} {suffix}"
    return FakePerson(code, name, [affiliation])


def _create_staff(
    person_id: str, name: str, school: FakeSchool, role: str, *groups: FakeGroup
) -> FakePerson:
    email = f"{name.lower().replace(' ', '.')}@{school.id}.example"
    return FakePerson(person_id, name, [FakeAffiliation(school, role, list(groups))], email)


def _create_student(person_id: str, name: str, *groups: FakeGroup) -> FakePerson:
    return FakePerson(person_id, name, [FakeAffiliation(SAMPLE_SCHOOL, "Lern", list(groups))])


def _create_class(group: FakeGroup, names: str) -> list[FakePerson]:
    students = [
        _create_student(f"student-{group.id}-{number}", name.strip(), group)
        for number, name in enumerate(names.split(","), start=1)
    ]
    for student in students[::6]:
        student.affiliations[0].groups.append(ROBOTICS_COURSE)
    return students
