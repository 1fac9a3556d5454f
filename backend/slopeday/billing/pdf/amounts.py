from dataclasses import replace

from fpdf import Align

from slopeday.billing.pdf.content import AmountRow, InvoiceContent
from slopeday.billing.pdf.document import BODY, DETAIL, LABEL, MARGIN, STRONG, TITLE, Document
from slopeday.centers.branding import choose_text_color

DESCRIPTION_WIDTH = 130
ROW_PADDING = 2
TABLE_SPACING = 7
TABLE_HEADER_HEIGHT = LABEL.line_height + ROW_PADDING
TOTALS_X = 125
TOTALS_HEIGHT = 18
BALANCE_HEIGHT = 19
BALANCE_PADDING = 6


def draw_table(document: Document, title: str, rows: list[AmountRow]) -> None:
    """Draw `rows` under a header that repeats on each page. An empty table draws nothing."""
    for index, row in enumerate(rows):
        row_height = _measure_row(document, row)
        if index == 0 or document.will_page_break(row_height):
            document.ln(TABLE_SPACING)
            document.reserve_height(TABLE_HEADER_HEIGHT + row_height)
            document.draw_pair(title, "AMOUNT", LABEL)
            document.ln(ROW_PADDING)
            document.draw_rule()
        _draw_row(document, row)


def draw_totals(document: Document, content: InvoiceContent) -> None:
    document.reserve_height(TOTALS_HEIGHT)
    document.ln(3)
    for label, amount in content.tax_summary.items():
        document.draw_pair(label, amount, DETAIL, x=TOTALS_X)
    document.ln(1)
    document.draw_pair("Total", content.total, STRONG, x=TOTALS_X)


def draw_balance(document: Document, content: InvoiceContent) -> None:
    document.ln(TABLE_SPACING)
    document.reserve_height(BALANCE_HEIGHT)
    document.draw_panel(content.brand_color, width=document.epw, height=BALANCE_HEIGHT)

    color = choose_text_color(content.brand_color)
    top = document.y
    text_top = top + (BALANCE_HEIGHT - TITLE.line_height) / 2
    text_x = MARGIN + BALANCE_PADDING
    document.set_y(text_top)
    document.draw_text(content.balance.title, replace(STRONG, color=color), x=text_x)
    document.draw_text(content.balance.detail, replace(DETAIL, color=color), x=text_x)
    document.set_y(text_top)
    document.draw_text(
        content.balance.amount,
        replace(TITLE, color=color),
        width=document.epw - BALANCE_PADDING,
        align=Align.R,
    )
    document.set_y(top + BALANCE_HEIGHT)


def _measure_row(document: Document, row: AmountRow) -> float:
    title_height = document.measure_text(row.title, BODY, width=DESCRIPTION_WIDTH)
    detail_height = document.measure_text(row.detail, DETAIL, width=DESCRIPTION_WIDTH)
    return title_height + detail_height + 2 * ROW_PADDING


def _draw_row(document: Document, row: AmountRow) -> None:
    document.ln(ROW_PADDING)
    top = document.y
    document.draw_text(row.amount, BODY, align=Align.R)
    document.set_y(top)
    document.draw_text(row.title, BODY, width=DESCRIPTION_WIDTH)
    document.draw_text(row.detail, DETAIL, width=DESCRIPTION_WIDTH)
    document.ln(ROW_PADDING)
    document.draw_rule()
