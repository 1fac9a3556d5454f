"""An A4 document with the fonts and text styles of an invoice. Lengths are in millimetres."""

import unicodedata
from dataclasses import dataclass
from importlib.resources import files
from typing import cast

from fpdf import FPDF, Align, XPos
from fpdf.enums import MethodReturnValue, TextMode

BASE_FONT_PATH = str(files("fontpkg_noto_sans") / "files" / "NotoSans[wdth,wght].ttf")
CJK_FONT_PATH = str(files("noto_cjk_sans_jp_regular") / "NotoSansCJKjp-Regular.otf")
# Private-use characters, which `_prepare_text` removes. The default "{nb}" can occur in a name.
PAGE_COUNT_ALIAS = "\ue000\ue000"
MARGIN = 20
TEXT_COLOR = "#0f172a"
MUTED_COLOR = "#58677d"
RULE_COLOR = "#e2e8f0"


@dataclass(frozen=True)
class TextStyle:
    size: float
    color: str = TEXT_COLOR
    is_bold: bool = False

    @property
    def line_height(self) -> float:
        return self.size / 2


TITLE = TextStyle(20, is_bold=True)
HEADING = TextStyle(13, is_bold=True)
STRONG = TextStyle(10, is_bold=True)
BODY = TextStyle(10)
DETAIL = TextStyle(9, MUTED_COLOR)
FOOTER = TextStyle(8, MUTED_COLOR)
LABEL = TextStyle(7.5, MUTED_COLOR, is_bold=True)


class Document(FPDF):
    def __init__(self, *, title: str, author: str) -> None:
        super().__init__(format="A4")
        self.set_title(title)
        self.set_author(author)
        self.set_lang("en")
        self.set_margin(MARGIN)
        self.c_margin = 0
        self.alias_nb_pages(PAGE_COUNT_ALIAS)
        self.add_font("base", fname=BASE_FONT_PATH)
        self.set_font("base")
        self.set_fallback_fonts(["base"])

    def footer(self) -> None:
        self.set_y(-14)
        with self.local_context(text_color=FOOTER.color, text_mode=TextMode.FILL):
            self._apply_font(FOOTER)
            self.cell(text=f"{self.title} · Page {self.page_no()} of {PAGE_COUNT_ALIAS}")

    def draw_text(
        self,
        text: str,
        style: TextStyle,
        *,
        x: float = MARGIN,
        width: float = 0,
        align: Align = Align.L,
    ) -> None:
        """Draw wrapped text at the current y and move below it. `width` 0 reaches the margin."""
        if not text:
            return
        self.set_x(x)
        self._apply_font(style)
        self.set_text_color(style.color)
        # A stroke gives the bold weight, because instancing the variable font takes 5 s.
        self.text_mode = TextMode.FILL_STROKE if style.is_bold else TextMode.FILL
        self.set_draw_color(style.color)
        self.set_line_width(style.size * 0.012)
        self.multi_cell(
            width, style.line_height, self._prepare_text(text), align=align, new_x=XPos.LMARGIN
        )

    def draw_pair(self, label: str, value: str, style: TextStyle, *, x: float = MARGIN) -> None:
        """Draw one line with `label` at `x` and `value` at the right margin."""
        top = self.y
        self.draw_text(label, style, x=x)
        self.set_y(top)
        self.draw_text(value, style, x=x, align=Align.R)

    def draw_rule(self, *, x: float = MARGIN) -> None:
        self.set_draw_color(RULE_COLOR)
        self.set_line_width(0.25)
        self.line(x, self.y, self.w - MARGIN, self.y)

    def draw_panel(self, color: str, *, width: float, height: float) -> None:
        self.set_fill_color(color)
        self.rect(MARGIN, self.y, width, height, "F", round_corners=True, corner_radius=3)

    def measure_text(self, text: str, style: TextStyle, *, width: float) -> float:
        if not text:
            return 0
        self._apply_font(style)
        height = self.multi_cell(
            width,
            style.line_height,
            self._prepare_text(text),
            dry_run=True,
            output=MethodReturnValue.HEIGHT,
        )
        return cast(float, height)

    def reserve_height(self, height: float) -> None:
        """Start a new page unless a block of `height` fits on this one."""
        if self.will_page_break(height):
            self.add_page()

    def _apply_font(self, style: TextStyle) -> None:
        self.set_font("base", size=style.size)
        self.set_char_spacing(style.size * 0.025 if style.is_bold else 0)

    def _prepare_text(self, text: str) -> str:
        return "".join(map(self._prepare_character, unicodedata.normalize("NFC", text)))

    def _prepare_character(self, character: str) -> str:
        """Replace a letter that no font has, and remove any other such character, as an emoji."""
        if character.isspace():
            return character if character == "\n" else " "
        if not character.isprintable():
            return ""
        if not self.get_fallback_font(character) and "cjk" not in self.fonts:
            # Loaded on demand, because parsing its 16 MB takes longer than the whole layout.
            self.add_font("cjk", fname=CJK_FONT_PATH)
            self.set_fallback_fonts(["base", "cjk"])
        if self.get_fallback_font(character):
            return character
        return "\N{REPLACEMENT CHARACTER}" if character.isalnum() else ""
