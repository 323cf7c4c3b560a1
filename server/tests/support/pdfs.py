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
