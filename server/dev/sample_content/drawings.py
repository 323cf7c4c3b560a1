"""PDFs and an image, drawn in code."""

from collections.abc import Iterator, Sequence
from io import BytesIO

from fpdf import FPDF
from PIL import Image, ImageDraw

NAVY, SKY, SAND, MINT = (28, 42, 78), (190, 224, 252), (255, 224, 178), (200, 236, 208)
BOARD_GREEN, CHALK, YELLOW_CHALK = (36, 72, 60), (240, 244, 238), (250, 226, 130)

Point = tuple[float, float]

# The squares on the sides of a 3-4-5 triangle whose hypotenuse runs from (0, 0) to (5, 0).
SQUARES: dict[str, Sequence[Point]] = {
    "a": ((5, 0), (1.8, 2.4), (4.2, 5.6), (7.4, 3.2)),
    "b": ((0, 0), (1.8, 2.4), (-0.6, 4.2), (-2.4, 1.8)),
    "c": ((0, 0), (5, 0), (5, -5), (0, -5)),
}


def create_handout(title: str, paragraphs: Sequence[str], *, has_figure: bool = False) -> bytes:
    pdf = FPDF()
    pdf.set_margin(22)
    pdf.add_page()
    pdf.set_text_color(*NAVY)
    pdf.set_font("Helvetica", size=10)
    pdf.write(8, "Gymnasium am See\n")
    pdf.set_font("Helvetica", "B", 26)
    pdf.write(16, f"{title}\n")
    pdf.set_font("Helvetica", size=13)
    if has_figure:
        pdf.set_draw_color(*NAVY)
        squares = _place_squares((84, 102), 8.5)
        for (label, corners, center), color in zip(squares, (SKY, SAND, MINT), strict=True):
            pdf.set_fill_color(*color)
            pdf.polygon(corners, style="DF")
            pdf.text(center[0] - 2, center[1] + 2, f"{label}²")
        pdf.set_y(154)
    pdf.write(7, "\n\n".join(paragraphs))
    return bytes(pdf.output())


def create_blackboard_image() -> bytes:
    image = Image.new("RGB", (1600, 1100), BOARD_GREEN)
    draw = ImageDraw.Draw(image)
    draw.rectangle((0, 0, 1599, 1099), outline=(150, 111, 72), width=28)
    draw.text((110, 90), "Satz des Pythagoras", CHALK, font_size=92)
    draw.line((110, 205, 940, 211), CHALK, 5)
    for label, corners, center in _place_squares((330, 650), 64):
        draw.polygon(corners, outline=CHALK, width=6)
        _draw_squared_label(draw, center, label, CHALK)
    for index, label in enumerate(SQUARES):
        _draw_squared_label(draw, (1010 + 210 * index, 600), label, YELLOW_CHALK)
    for index, operator in enumerate("+="):
        draw.text((1125 + 210 * index, 600), operator, YELLOW_CHALK, anchor="mm", font_size=84)
    output = BytesIO()
    image.save(output, "JPEG", quality=88)
    return output.getvalue()


def _place_squares(origin: Point, scale: float) -> Iterator[tuple[str, list[Point], Point]]:
    """Yield the label, corners and centre of each square."""
    for label, square in SQUARES.items():
        corners = [(origin[0] + x * scale, origin[1] - y * scale) for x, y in square]
        center = ((corners[0][0] + corners[2][0]) / 2, (corners[0][1] + corners[2][1]) / 2)
        yield label, corners, center


def _draw_squared_label(
    draw: ImageDraw.ImageDraw, center: Point, label: str, color: tuple[int, int, int]
) -> None:
    draw.text(center, label, color, anchor="mm", font_size=84)
    draw.text((center[0] + 38, center[1] - 24), "2", color, anchor="mm", font_size=44)
