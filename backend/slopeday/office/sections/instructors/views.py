from copy import copy
from typing import Any

from slopeday.lessons.models import Instructor
from slopeday.office.base.form_views import ServiceFormView, ServiceResult
from slopeday.office.base.forms import CenterModelForm
from slopeday.office.base.links import get_list_url
from slopeday.office.base.views import ObjectMixin


class InstructorForm(CenterModelForm[Instructor]):
    class Meta:
        model = Instructor
        fields = ["first_name", "last_name", "is_active"]
        labels = {"is_active": "Can be chosen for new lessons"}
        help_texts = {"first_name": "Families see the first name only."}


class InstructorCreateView(ServiceFormView):
    title = "Add an instructor"
    form_class = InstructorForm

    def get_back_url(self) -> str:
        return get_list_url(Instructor)

    def call_service(self, form: InstructorForm) -> ServiceResult:
        form.instance.center = self.center
        return ServiceResult(f"{form.save()} is saved.", self.get_back_url())


class InstructorEditView(ObjectMixin[Instructor], InstructorCreateView):
    queryset = Instructor.objects.all()

    def get_title(self) -> str:
        return str(self.object)

    def get_form_kwargs(self) -> dict[str, Any]:
        return {**super().get_form_kwargs(), "instance": copy(self.object)}
