from dataclasses import replace

from django.core.files.storage import default_storage
from fpdf import Align
from PIL import Image, ImageDraw, ImageOps

from slopeday.billing.pdf.content import InvoiceContent
from slopeday.billing.pdf.document import DETAIL, HEADING, LABEL, MARGIN, STRONG, TITLE, Document
from slopeday.centers.branding import choose_text_color

LOGO_SIZE = 14
LOGO_PIXELS = 280
COLUMN_WIDTH = 58
COLUMN_STEP = 63


def draw_letterhead(document: Document, content: InvoiceContent) -> None:
    _draw_brand(document, content)
    document.set_y(MARGIN + LOGO_SIZE + 8)
    document.draw_text(f"Invoice {content.number}", TITLE)

    top = document.y + 5
    _draw_party(document, "BILLED TO", content.customer_name, [content.customer_email], MARGIN, top)
    customer_bottom = document.y

    facts_x = MARGIN + 2 * COLUMN_STEP
    document.set_y(top)
    document.draw_text("DETAILS", LABEL, x=facts_x)
    document.ln(1.25)
    for label, value in content.facts.items():
        document.draw_pair(label, value, DETAIL, x=facts_x)

    # Drawn last, because only the address can be long enough to reach the next page.
    center_x = MARGIN + COLUMN_STEP
    _draw_party(document, "FROM", content.center_name, content.center_details, center_x, top)
    document.set_y(max(document.y, customer_bottom, top + 19))


def _draw_brand(document: Document, content: InvoiceContent) -> None:
    if content.logo_name:
        document.image(_create_logo_tile(content), MARGIN, MARGIN, LOGO_SIZE, LOGO_SIZE)
    else:
        document.draw_panel(content.brand_color, width=LOGO_SIZE, height=LOGO_SIZE)
        style = replace(TITLE, color=choose_text_color(content.brand_color))
        document.set_y(MARGIN + (LOGO_SIZE - style.line_height) / 2)
        document.draw_text(content.center_name[:1], style, width=LOGO_SIZE, align=Align.C)

    name_offset = LOGO_SIZE + 5
    name_width = document.epw - name_offset
    name_height = document.measure_text(content.center_name, HEADING, width=name_width)
    document.set_y(MARGIN + (LOGO_SIZE - name_height) / 2)
    document.draw_text(content.center_name, HEADING, x=MARGIN + name_offset)


def _create_logo_tile(content: InvoiceContent) -> Image.Image:
    """Return the logo on a rounded tile in the brand color, as the app shows it."""
    size = (LOGO_PIXELS, LOGO_PIXELS)
    with default_storage.open(content.logo_name) as file, Image.open(file) as logo:
        foreground = ImageOps.pad(logo.convert("RGBA"), size)
    tile = Image.alpha_composite(Image.new("RGBA", size, content.brand_color), foreground)
    mask = Image.new("L", size)
    ImageDraw.Draw(mask).rounded_rectangle(((0, 0), size), radius=LOGO_PIXELS // 5, fill=255)
    tile.putalpha(mask)
    return tile


def _draw_party(
    document: Document, label: str, name: str, details: list[str], x: float, y: float
) -> None:
    document.set_y(y)
    document.draw_text(label, LABEL, x=x)
    document.ln(1)
    document.draw_text(name, STRONG, x=x, width=COLUMN_WIDTH)
    document.draw_text("\n".join(details), DETAIL, x=x, width=COLUMN_WIDTH)
