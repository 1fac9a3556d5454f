from django.contrib import admin
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect

from slopeday.accounts.models import Student
from slopeday.office.base.display import render_two_lines
from slopeday.office.base.links import get_object_url
from slopeday.office.base.model_admin import CenterModelAdmin
from slopeday.office.base.navigation import NavigationGroup, NavigationItem
from slopeday.office.base.views import ObjectMixin
from slopeday.office.sections.students.views import StudentEditView, StudentRemoveView
from slopeday.office.site import office_site


class StudentRedirectView(ObjectMixin[Student]):
    """A student's lessons and cards are on the family's page."""

    queryset = Student.objects.all()

    def get(self, request: HttpRequest, pk: int) -> HttpResponse:
        return redirect(get_object_url(self.object.account))


@admin.register(Student, site=office_site)
class StudentAdmin(CenterModelAdmin):
    title = "Students"
    url_prefix = "students"
    empty_title = "No students yet"
    empty_message = "A student belongs to a family. Invite or import families first."
    object_pages = {
        "change": StudentRedirectView,
        "edit": StudentEditView,
        "remove": StudentRemoveView,
    }
    list_display = ["first_name", "render_family", "birth_year", "level"]
    list_filter = ["level"]
    list_select_related = ["account", "level"]
    ordering = ["first_name", "pk"]
    search_fields = ["first_name", "account__name", "account__email"]
    search_help_text = "Search by student or family"

    @admin.display(description="Family", ordering="account__name")
    def render_family(self, student: Student) -> str:
        return render_two_lines(student.account.name, student.account.email)


office_site.register_navigation_item(
    NavigationItem(
        "Students", "downhill_skiing", "accounts_student_changelist", NavigationGroup.CUSTOMERS, 20
    )
)
