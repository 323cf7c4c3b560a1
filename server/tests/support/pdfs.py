from io import BytesIO

import pikepdf
from fpdf import FPDF


def create_pdf(text="Satz des Pythagoras", **encryption):
    """`encryption` takes `owner_password` and `user_password`."""
    pdf = FPDF()
    pdf.add_page()
    pdf.set_font("Helvetica", size=14)
    pdf.cell(text=text)
    if encryption:
        pdf.set_encryption(**encryption)
    return bytes(pdf.output())


def create_form_pdf(question, answer, is_hidden=False):
    """One page with a text field whose value is `answer`."""
    field = pikepdf.Dictionary(
        Subtype=pikepdf.Name.Widget,
        FT=pikepdf.Name.Tx,
        F=int(pikepdf.AnnotationFlag.hidden) if is_hidden else 0,
        T="answer",
        V=answer,
        DA="/Helv 14 Tf 0 g",
        Rect=[30, 700, 400, 730],
    )
    output = BytesIO()
    with pikepdf.open(BytesIO(create_pdf(question))) as pdf:
        fields = [pdf.make_indirect(field)]
        pdf.pages[0].Annots = fields
        pdf.Root.AcroForm = pikepdf.Dictionary(Fields=fields, NeedAppearances=True)
        pdf.save(output)
    return output.getvalue()
