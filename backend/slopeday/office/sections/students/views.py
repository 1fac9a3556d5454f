from copy import copy
from typing import Any

from slopeday.accounts.models import Student
from slopeday.common.errors import ErrorCode
from slopeday.office.base.deletion import delete_unused_row
from slopeday.office.base.form_views import ObjectFormView, ServiceResult
from slopeday.office.base.links import HeaderButton, get_object_url
from slopeday.office.sections.students.forms import StudentForm


class StudentFormView(ObjectFormView[Student]):
    queryset = Student.objects.all()

    def get_subtitle(self) -> str:
        return f"Family of {self.object.account}"

    def get_back_url(self) -> str:
        return get_object_url(self.object.account)

    def build_result(self, message: str) -> ServiceResult:
        return ServiceResult(message, self.get_back_url(), self.object.account)


class StudentEditView(StudentFormView):
    form_class = StudentForm
    history_text = "Edited a student"

    def get_title(self) -> str:
        return self.object.first_name

    def get_header_buttons(self) -> list[HeaderButton]:
        return [HeaderButton("Remove", get_object_url(self.object, "remove"), "delete")]

    def get_form_kwargs(self) -> dict[str, Any]:
        return {**super().get_form_kwargs(), "instance": copy(self.object)}

    def call_service(self, form: StudentForm) -> ServiceResult:
        return self.build_result(f"{form.save()} is saved.")


class StudentRemoveView(StudentFormView):
    description = "A student can be removed while they have no lessons, requests or cards."
    submit_label = "Remove student"
    is_destructive = True
    history_text = "Removed a student"
    error_messages = {
        ErrorCode.INVALID_STATE: "This student has lessons, requests or cards, and has to stay."
    }

    def get_title(self) -> str:
        return f"Remove {self.object}?"

    def call_service(self, form: Any) -> ServiceResult:
        delete_unused_row(instance=self.object)
        return self.build_result(f"{self.object} is removed.")
