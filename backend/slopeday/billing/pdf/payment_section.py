from decimal import Decimal
from io import BytesIO

from fpdf import Align
from segno.helpers import make_epc_qr

from slopeday.billing.pdf.content import InvoiceContent
from slopeday.billing.pdf.document import BODY, DETAIL, LABEL, MARGIN, Document
from slopeday.billing.selectors import PaymentDetails
from slopeday.common.text import collapse_whitespace

QR_CODE_SIZE = 28
TEXT_WIDTH = 125
LABEL_WIDTH = 22
MAX_EPC_NAME_LENGTH = 70
# Leaves room for the other fields in the EPC payload's 331 bytes.
MAX_EPC_NAME_BYTES = 210


def draw_payment_section(document: Document, content: InvoiceContent) -> None:
    details = content.payment_details
    if details is None:
        return
    document.ln(8)
    instructions_height = document.measure_text(details.instructions, DETAIL, width=TEXT_WIDTH)
    document.reserve_height(QR_CODE_SIZE + max(instructions_height, 8))

    top = document.y
    if content.epc_euros:
        x = document.w - MARGIN - QR_CODE_SIZE
        document.image(_create_epc_image(details, content.epc_euros), x, top, QR_CODE_SIZE)
        document.set_y(top + QR_CODE_SIZE + 2.5)
        document.draw_text("Scan to pay", DETAIL, x=x, align=Align.C)
        document.set_y(top)

    document.draw_text("HOW TO PAY", LABEL)
    document.ln(2)
    if details.iban:
        _draw_field(document, "Recipient", details.recipient)
        _draw_field(document, "IBAN", details.iban)
    _draw_field(document, "Reference", details.reference)
    document.ln(2)
    document.draw_text(details.instructions, DETAIL, width=TEXT_WIDTH)


def _draw_field(document: Document, label: str, value: str) -> None:
    top = document.y
    document.set_y(top + (BODY.line_height - DETAIL.line_height) / 2)
    document.draw_text(label, DETAIL)
    document.set_y(top)
    document.draw_text(value, BODY, x=MARGIN + LABEL_WIDTH, width=TEXT_WIDTH - LABEL_WIDTH)


def _create_epc_image(details: PaymentDetails, euros: Decimal) -> BytesIO:
    name = collapse_whitespace(details.recipient)[:MAX_EPC_NAME_LENGTH]
    qr_code = make_epc_qr(
        name=name.encode()[:MAX_EPC_NAME_BYTES].decode(errors="ignore"),
        iban=details.iban.replace(" ", ""),
        amount=euros,
        text=details.reference,
        encoding="utf-8",
    )
    image = BytesIO()
    # The page around the code is its quiet zone.
    qr_code.save(image, kind="png", scale=10, border=0)
    return image
