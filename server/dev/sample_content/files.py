"""The sample files by name."""

from collections.abc import Callable
from functools import partial

from dev.sample_content.drawings import create_blackboard_image, create_handout
from dev.sample_content.presentations import create_volcano_presentation
from dev.sample_content.spreadsheets import create_class_fund_workbook, create_pendulum_workbook
from dev.sample_content.text_documents import create_outline, create_parent_letter

PYTHAGORAS_PARAGRAPHS = (
    "In jedem rechtwinkligen Dreieck sind die Quadrate über den Katheten zusammen so groß wie das "
    "Quadrat über der Hypotenuse: a² + b² = c².",
    "1. Die Katheten sind 6 cm und 8 cm lang. Berechne die Hypotenuse.",
    "2. Eine 5 m lange Leiter steht 1,40 m von der Wand entfernt. Wie hoch reicht sie?",
    "3. Ist ein Dreieck mit den Seiten 5 cm, 12 cm und 13 cm rechtwinklig? Begründe.",
)
HOUSE_RULES = (
    "1. Wir gehen freundlich und respektvoll miteinander um.",
    "2. Der Unterricht beginnt um 7:50 Uhr. Das Gebäude ist ab 7:30 Uhr geöffnet.",
    "3. Handys und Tablets nutzen wir im Unterricht nur nach Absprache.",
    "4. In den großen Pausen gehen alle auf den Schulhof oder in die Bibliothek.",
)
EQUATION_EXERCISES = {
    "Aufgabe 1": ["3 / x = 1 / 4", "5 / (x − 2) = 10", "x / (x + 1) = 3 / 4"],
    "Aufgabe 2": ["Erkläre in eigenen Worten, warum man zuerst die Definitionsmenge bestimmt."],
    "Meine Lösung": ["Schreibe hier deinen Rechenweg auf."],
}
CONFERENCE_MINUTES = {
    "Tagesordnung": ["Projektwoche im Juni", "Tablets für Jahrgang 7", "Vertretungsplan"],
    "Beschluss": ["Die Projektwoche steht unter dem Motto „Wasser“. Vorschläge bis Ende März."],
}
READING_JOURNAL = {
    "Das erste Jahr": ["Krabat folgt einer Stimme im Traum und wird Lehrjunge in der Mühle."],
    "Meine Fragen": ["Warum darf niemand die Mühle verlassen?", "Was weiß Tonda?"],
}
ROBOT_PLAN = {
    "Ziel": ["Unser Roboter folgt einer Linie und weicht Hindernissen aus."],
    "Material": ["zwei Motoren", "Farbsensor", "Ultraschallsensor"],
}
VOCABULARY = "volcano – Vulkan\nslope – Hang\nto erupt – ausbrechen\nash cloud – Aschewolke\n"
LESSON_NOTES = "# Stundenplanung\n\n- Einstieg: Knotenseil\n- Beweis mit Puzzle\n- Übung zu zweit\n"

SAMPLE_FILES: dict[str, Callable[[], bytes]] = {
    "Elternbrief Wandertag.docx": partial(create_parent_letter, ["feste Schuhe"]),
    "Messwerte Pendel.xlsx": create_pendulum_workbook,
    "Klassenkasse.xlsx": create_class_fund_workbook,
    "Referat Vulkane.pptx": create_volcano_presentation,
    "Tafelbild.jpg": create_blackboard_image,
    "Satz des Pythagoras.pdf": partial(
        create_handout, "Satz des Pythagoras", PYTHAGORAS_PARAGRAPHS, has_figure=True
    ),
    "Hausordnung.pdf": partial(create_handout, "Hausordnung", HOUSE_RULES),
    "Übung Bruchgleichungen.docx": partial(create_outline, "Bruchgleichungen", EQUATION_EXERCISES),
    "Protokoll Gesamtkonferenz.docx": partial(
        create_outline, "Gesamtkonferenz", CONFERENCE_MINUTES
    ),
    "Lesetagebuch Krabat.docx": partial(create_outline, "Lesetagebuch: Krabat", READING_JOURNAL),
    "Bauplan Linienfolger.docx": partial(create_outline, "Linienfolger", ROBOT_PLAN),
    "Vokabeln Unit 4.txt": VOCABULARY.encode,
    "Stundenplanung.md": LESSON_NOTES.encode,
}
