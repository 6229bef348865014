"""Renders an order as an A4 PDF."""

from importlib.resources import files

from babel.dates import format_date
from fpdf import FPDF, FontFace, XPos, YPos

from lotwise.orders.document import (
    OrderDocument,
    format_line_packs,
    format_line_quantity,
    join_present,
)

FONT_DIRECTORY = files("font_roboto") / "files"
FONT_FAMILY = "Roboto"
MARGIN_MM = 16

TEXT_COLOR = "#11181C"
SECONDARY_COLOR = "#5B6369"
PRIMARY_COLOR = "#065D7A"
WARNING_COLOR = "#B71C1C"
TINT_COLOR = "#E6F2F6"
BORDER_COLOR = "#E1E3E5"

BOLD = FontFace(emphasis="BOLD")
SECONDARY = FontFace(color=SECONDARY_COLOR)


class OrderPdf(FPDF):
    def __init__(self, document: OrderDocument) -> None:
        super().__init__(format="A4")
        self.document = document
        self.add_font(FONT_FAMILY, "", str(FONT_DIRECTORY / "Roboto-Regular.ttf"))
        self.add_font(FONT_FAMILY, "B", str(FONT_DIRECTORY / "Roboto-Medium.ttf"))
        self.set_margins(MARGIN_MM, MARGIN_MM)
        self.set_auto_page_break(True, margin=MARGIN_MM + 6)
        self.set_title(f"{document.texts.title} {document.number}")
        self.set_author(document.center_name)
        self.set_lang(document.language)
        # fpdf2 replaces its default alias, "{nb}", in users' text too. Stored text has no NUL.
        self.page_count_alias = "{\0}"
        self.alias_nb_pages(self.page_count_alias)

    def set_text_style(self, size: float, *, bold: bool = False, color: str = TEXT_COLOR) -> None:
        self.set_font(FONT_FAMILY, "B" if bold else "", size)
        self.set_text_color(color)

    def footer(self) -> None:
        page_text = self.document.texts.page.format(
            page_number=self.page_no(), page_count=self.page_count_alias
        )
        self.set_y(-MARGIN_MM)
        self.set_text_style(8, color=SECONDARY_COLOR)
        self.cell(text=f"{self.document.number} · {page_text}")


def render_order_pdf(document: OrderDocument) -> bytes:
    pdf = OrderPdf(document)
    pdf.add_page()
    draw_heading(pdf, document)
    draw_parties(pdf, document)
    draw_lines(pdf, document)
    pdf.ln(6)
    pdf.set_text_style(9, color=SECONDARY_COLOR)
    pdf.multi_cell(0, 5, document.texts.delivery_request.format(number=document.number), align="L")
    return bytes(pdf.output())


def draw_heading(pdf: OrderPdf, document: OrderDocument) -> None:
    pdf.set_text_style(20, bold=True, color=PRIMARY_COLOR)
    pdf.cell(h=10, text=f"{document.texts.title} {document.number}")
    pdf.set_text_style(14, bold=True, color=WARNING_COLOR)
    status_label = document.texts.status_labels.get(document.status, "")
    pdf.cell(0, 10, status_label, align="R", new_x=XPos.LMARGIN, new_y=YPos.NEXT)
    pdf.set_text_style(10, color=SECONDARY_COLOR)
    order_date = format_date(
        document.order_date, document.texts.date_format, locale=document.language
    )
    pdf.multi_cell(0, 5, f"{document.organization_name} · {order_date}", align="L")
    pdf.ln(7)


def draw_parties(pdf: OrderPdf, document: OrderDocument) -> None:
    texts = document.texts
    tax_id = document.supplier_tax_id and f"{texts.tax_id} {document.supplier_tax_id}"
    pdf.set_text_style(9.5)
    with pdf.table(
        borders_layout="NONE",
        first_row_as_headings=False,
        line_height=4.8,
        padding=(0, 4, 0, 1),
        text_align="LEFT",
        v_align="TOP",
    ) as table:
        table.row([texts.supplier, texts.deliver_to, texts.contact], style=SECONDARY)
        table.row(
            [
                join_present(document.supplier_name, tax_id, document.supplier_email),
                join_present(document.center_name, document.center_address),
                join_present(document.contact_name, document.contact_email),
            ]
        )
    pdf.ln(7)


def draw_lines(pdf: OrderPdf, document: OrderDocument) -> None:
    texts = document.texts
    pdf.set_text_style(9)
    pdf.set_draw_color(BORDER_COLOR)
    with pdf.table(
        borders_layout="HORIZONTAL_LINES",
        col_widths=(10, 60, 25, 24, 27, 32),
        headings_style=FontFace(emphasis="BOLD", color=PRIMARY_COLOR, fill_color=TINT_COLOR),
        line_height=4.4,
        padding=(1.8, 1.5),
        text_align=("RIGHT", "LEFT", "LEFT", "LEFT", "RIGHT", "RIGHT"),
        v_align="TOP",
    ) as table:
        table.row(
            ["#", texts.product, texts.supplier_sku, texts.our_sku, texts.packs, texts.quantity]
        )
        for line_number, line in enumerate(document.lines, start=1):
            row = table.row()
            row.cell(str(line_number), style=SECONDARY)
            row.cell(line.product_name)
            row.cell(line.supplier_sku)
            row.cell(line.sku, style=SECONDARY)
            row.cell(format_line_packs(line, document.language))
            row.cell(format_line_quantity(line, document.language), style=BOLD)
