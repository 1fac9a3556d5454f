from slopeday.office.sections.family_import.template_files import CsvTemplateView, XlsxTemplateView
from slopeday.office.sections.family_import.views import ImportPreviewView, ImportView
from slopeday.office.site import office_site

office_site.register_page("families/import/", ImportView, name="family_import")
office_site.register_page("families/import/preview/", ImportPreviewView, name="import_preview")
office_site.register_page("families/import/template.csv", CsvTemplateView, name="csv_template")
office_site.register_page("families/import/template.xlsx", XlsxTemplateView, name="xlsx_template")
