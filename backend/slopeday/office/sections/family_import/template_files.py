from io import BytesIO

from django.http import FileResponse, HttpRequest, HttpResponse
from openpyxl import Workbook
from openpyxl.styles import Font
from openpyxl.styles.numbers import FORMAT_TEXT
from openpyxl.utils import get_column_letter

from slopeday.office.base.csv_files import build_csv_response
from slopeday.office.base.views import OfficeView
from slopeday.office.sections.family_import.columns import COLUMNS

COLUMN_WIDTH = 26


class CsvTemplateView(OfficeView):
    def get(self, request: HttpRequest) -> HttpResponse:
        headings = [column.heading for column in COLUMNS]
        return build_csv_response(filename="families.csv", headings=headings, rows=[])


class XlsxTemplateView(OfficeView):
    def get(self, request: HttpRequest) -> FileResponse:
        workbook = Workbook()
        sheet = workbook.worksheets[0]
        sheet.title = "Families"
        sheet.freeze_panes = "A2"
        for column_number, column in enumerate(COLUMNS, start=1):
            sheet.cell(1, column_number, column.heading).font = Font(bold=True)
            dimensions = sheet.column_dimensions[get_column_letter(column_number)]
            dimensions.width = COLUMN_WIDTH
            # As text, a phone number keeps its leading zero or plus sign.
            dimensions.number_format = FORMAT_TEXT
        output = BytesIO()
        workbook.save(output)
        output.seek(0)
        return FileResponse(output, as_attachment=True, filename="families.xlsx")
