"""Builds the email that carries an order to its supplier."""

from email.message import EmailMessage
from email.utils import localtime, parseaddr
from uuid import UUID

from lotwise.orders.document import (
    DocumentLine,
    OrderDocument,
    format_line_packs,
    format_line_quantity,
    join_present,
)
from lotwise.orders.pdf import render_order_pdf


def build_order_email(
    document: OrderDocument, *, email_from: str, message_id: UUID
) -> EmailMessage:
    """Build the message. A retry passes the same `message_id`, so a receiver can drop a copy."""
    _, _, sender_domain = parseaddr(email_from)[1].rpartition("@")
    subject = document.texts.email_subject.format(
        number=document.number, center_name=document.center_name
    )
    message = EmailMessage()
    message["From"] = email_from
    message["To"] = document.supplier_email
    message["Reply-To"] = document.contact_email
    message["Subject"] = sanitize_header(subject)
    message["Date"] = localtime()
    message["Message-ID"] = f"<{message_id}@{sender_domain}>"
    message.set_content(build_body(document))
    message.add_attachment(
        render_order_pdf(document),
        maintype="application",
        subtype="pdf",
        filename=document.file_name,
    )
    return message


def sanitize_header(text: str) -> str:
    """Remove line breaks, and break up "=?", which would be decoded as an RFC 2047 word."""
    return " ".join(text.split()).replace("=?", "= ?")


def build_body(document: OrderDocument) -> str:
    texts = document.texts
    return join_present(
        texts.email_opening.format(number=document.number),
        "\n".join(format_body_line(line, document) for line in document.lines),
        join_present(f"{texts.deliver_to}:", document.center_name, document.center_address),
        texts.delivery_request.format(number=document.number),
        join_present(texts.email_closing, document.contact_name, document.organization_name),
        separator="\n\n",
    )


def format_body_line(line: DocumentLine, document: OrderDocument) -> str:
    reference = line.supplier_sku and f"[{line.supplier_sku}]"
    packs = format_line_packs(line, document.language)
    quantity = format_line_quantity(line, document.language)
    return join_present(
        "-", reference, f"{line.product_name}:", quantity, packs and f"({packs})", separator=" "
    )
