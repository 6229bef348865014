import email
import email.policy
from dataclasses import replace
from datetime import date
from decimal import Decimal
from io import BytesIO
from uuid import uuid4

import pytest
from pypdf import PdfReader

from lotwise.orders.document import (
    DocumentLine,
    OrderDocument,
    format_line_packs,
    format_line_quantity,
)
from lotwise.orders.email_message import build_order_email
from lotwise.orders.pdf import render_order_pdf

LINE = DocumentLine(
    product_name="Etching gel 37%",
    sku="GEL-37",
    supplier_sku="ND-8841",
    quantity=Decimal(40),
    unit="syringe",
    pack_size=Decimal(10),
)
DOCUMENT = OrderDocument(
    language="en",
    number="PO-0043",
    status="sent",
    order_date=date(2027, 1, 11),
    organization_name="Riverside Group",
    center_name="Clínica Peñalver",
    center_address="Calle de Alcalá 214",
    contact_name="María Núñez",
    contact_email="maria@clinic.example",
    supplier_name="Norte Dental Supply",
    supplier_tax_id="B12345678",
    supplier_email="orders@norte.example",
    lines=[LINE],
)


def read_pdf_pages(**changes):
    reader = PdfReader(BytesIO(render_order_pdf(replace(DOCUMENT, **changes))))
    return [" ".join(page.extract_text().split()) for page in reader.pages]


def build_parsed_email(**changes):
    message = build_order_email(
        replace(DOCUMENT, **changes),
        email_from="Lotwise <orders@lotwise.example>",
        message_id=uuid4(),
    )
    return email.message_from_bytes(message.as_bytes(), policy=email.policy.default)


@pytest.mark.parametrize(
    ("quantity", "expected"), [("40", "4 × 10"), ("35", "3 × 10 + 5"), ("9", "")]
)
def test_packs_show_whole_packs_and_the_remainder(quantity, expected):
    assert format_line_packs(replace(LINE, quantity=Decimal(quantity)), "en") == expected


@pytest.mark.parametrize(("language", "expected"), [("en", "1500.5 L"), ("es", "1500,5 L")])
def test_quantity_has_no_group_separator(language, expected):
    line = replace(LINE, quantity=Decimal("1500.5"), unit="l")

    assert format_line_quantity(line, language) == expected


def test_pdf_shows_the_delivery_address():
    assert "Clínica Peñalver Calle de Alcalá 214" in read_pdf_pages()[0]


def test_pdf_line_shows_supplier_sku_packs_and_quantity():
    assert "Etching gel 37% ND-8841 GEL-37 4 × 10 40 syringes" in read_pdf_pages()[0]


def test_pdf_is_written_in_the_document_language():
    (page,) = read_pdf_pages(language="es", lines=[replace(LINE, quantity=Decimal("2.5"))])

    assert "Pedido PO-0043" in page
    assert "11 de enero de 2027" in page
    assert "2,5 jeringas" in page


def test_pdf_of_a_draft_is_labeled():
    assert "Draft" in read_pdf_pages(status="draft")[0]


def test_pdf_keeps_every_long_accented_name_across_pages():
    names = [f"Sutura {'ácido poliglicólico ' * 8}n.º {index}." for index in range(60)]

    pages = read_pdf_pages(lines=[replace(LINE, product_name=name) for name in names])

    assert len(pages) > 1
    assert [name for name in names if not any(name in page for page in pages)] == []


def test_pdf_prints_markup_in_a_name_as_text():
    name = "**Gauze** {nb} <b>"

    assert name in read_pdf_pages(lines=[replace(LINE, product_name=name)])[0]


def test_email_replies_go_to_the_contact():
    assert build_parsed_email()["Reply-To"] == "maria@clinic.example"


def test_email_body_lists_the_lines():
    body = build_parsed_email().get_body().get_content()

    assert "- [ND-8841] Etching gel 37%: 40 syringes (4 × 10)" in body


def test_email_attaches_the_pdf():
    (attachment,) = build_parsed_email().iter_attachments()

    assert attachment.get_filename() == "PO-0043.pdf"
    assert attachment.get_content().startswith(b"%PDF")


@pytest.mark.parametrize(
    "center_name", ["A\r\nBcc: b@clinic.example", "=?utf-8?q?A=0ABcc:_b@clinic.example?="]
)
def test_center_name_cannot_add_an_email_header(center_name):
    assert build_parsed_email(center_name=center_name)["Bcc"] is None
