import codecs
from collections.abc import Iterable, Sequence

from defusedcsv import csv
from django.http import HttpResponse


def build_csv_response(
    *, filename: str, headings: Sequence[str], rows: Iterable[Sequence[object]]
) -> HttpResponse:
    """Return a download in which no cell is a formula. Excel needs the BOM to read UTF-8."""
    response = HttpResponse(
        codecs.BOM_UTF8,
        content_type="text/csv; charset=utf-8",
        headers={"Content-Disposition": f'attachment; filename="{filename}"'},
    )
    writer = csv.writer(response)
    writer.writerow(headings)
    writer.writerows(rows)
    return response
