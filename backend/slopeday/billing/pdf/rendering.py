from datetime import timedelta
from hashlib import sha256

from django.core.cache import cache
from django.http import HttpResponse

from slopeday.billing.models import Invoice
from slopeday.billing.pdf.amounts import draw_balance, draw_table, draw_totals
from slopeday.billing.pdf.content import InvoiceContent, build_invoice_content
from slopeday.billing.pdf.document import Document
from slopeday.billing.pdf.letterhead import draw_letterhead
from slopeday.billing.pdf.payment_section import draw_payment_section

CACHE_TIMEOUT = timedelta(days=7)


def build_pdf_response(*, invoice: Invoice) -> HttpResponse:
    """The caller must have checked that the requester may read `invoice`."""
    return HttpResponse(
        get_invoice_pdf(invoice=invoice),
        content_type="application/pdf",
        headers={
            "Content-Disposition": f'inline; filename="invoice-{invoice.number}.pdf"',
            "Cache-Control": "private, no-store",
        },
    )


def get_invoice_pdf(*, invoice: Invoice) -> bytes:
    content = build_invoice_content(invoice)
    # Keyed by content, so a payment, a credit note or a new status needs no invalidation.
    cache_key = f"invoice-pdf:{sha256(repr(content).encode()).hexdigest()}"
    pdf: bytes | None = cache.get(cache_key)
    if pdf is None:
        pdf = _render_pdf(content)
        cache.set(cache_key, pdf, CACHE_TIMEOUT.total_seconds())
    return pdf


def _render_pdf(content: InvoiceContent) -> bytes:
    document = Document(title=f"Invoice {content.number}", author=content.center_name)
    document.add_page()
    draw_letterhead(document, content)
    draw_table(document, "DESCRIPTION", content.lines)
    draw_totals(document, content)
    draw_table(document, "CREDIT NOTES", content.credit_notes)
    draw_table(document, "PAYMENTS", content.payments)
    draw_balance(document, content)
    draw_payment_section(document, content)
    return bytes(document.output())
