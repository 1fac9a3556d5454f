import csv
from io import BytesIO, StringIO

from django.core.files.uploadedfile import SimpleUploadedFile
from openpyxl import Workbook

HEADINGS = [
    "E-mail",
    "Full name",
    "Phone",
    "Student",
    "Birth year",
    "Level",
    "Student is account holder",
]
ROWS = [
    ["mueller@example.com", "Müller, Jürgen", "0664 5550191", "Jürgen", 1984, "Red 1", "yes"],
    ["mueller@example.com", "Müller, Jürgen", "0664 5550191", "Zoë", 2016, "Blue 1", "no"],
]


def build_csv(rows, encoding="utf-8", **format_options):
    output = StringIO()
    csv.writer(output, **format_options).writerows(rows)
    return output.getvalue().encode(encoding)


def build_xlsx(*sheets):
    workbook = Workbook(write_only=True)
    for rows in sheets:
        sheet = workbook.create_sheet()
        for row in rows:
            sheet.append(row)
    output = BytesIO()
    workbook.save(output)
    return output.getvalue()


def build_upload(rows):
    return SimpleUploadedFile("families.csv", build_csv([HEADINGS, *rows]))
