from slopeday.office.sections.lookups.views import AccountLookupView, StudentLookupView
from slopeday.office.site import office_site

office_site.register_page("lookup/families/", AccountLookupView, name="account_lookup")
office_site.register_page("lookup/students/", StudentLookupView, name="student_lookup")
