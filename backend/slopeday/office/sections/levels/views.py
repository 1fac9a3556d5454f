from copy import copy
from typing import Any

from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect

from slopeday.centers.models import Level
from slopeday.common.errors import ErrorCode
from slopeday.office.base.deletion import delete_unused_row
from slopeday.office.base.form_views import ServiceFormView, ServiceResult
from slopeday.office.base.links import HeaderButton, get_list_url, get_object_url
from slopeday.office.base.views import ObjectMixin
from slopeday.office.sections.levels.forms import LevelForm
from slopeday.office.sections.levels.services import create_level, move_level


class LevelCreateView(ServiceFormView):
    title = "Add a level"
    form_class = LevelForm
    submit_label = "Add level"

    def get_back_url(self) -> str:
        return get_list_url(Level)

    def call_service(self, form: LevelForm) -> ServiceResult:
        level = create_level(center=self.center, **form.cleaned_data)
        return ServiceResult(f"{level} is added.", self.get_back_url())


class LevelEditView(ObjectMixin[Level], ServiceFormView):
    queryset = Level.objects.all()
    form_class = LevelForm

    def get_title(self) -> str:
        return self.object.name

    def get_back_url(self) -> str:
        return get_list_url(Level)

    def get_header_buttons(self) -> list[HeaderButton]:
        return [HeaderButton("Remove", get_object_url(self.object, "remove"), "delete")]

    def get_form_kwargs(self) -> dict[str, Any]:
        return {**super().get_form_kwargs(), "instance": copy(self.object)}

    def call_service(self, form: LevelForm) -> ServiceResult:
        return ServiceResult(f"{form.save()} is saved.", self.get_back_url())


class LevelRemoveView(ObjectMixin[Level], ServiceFormView):
    queryset = Level.objects.all()
    description = "A level can be removed while no student, lesson or evaluation has it."
    submit_label = "Remove level"
    is_destructive = True
    error_messages = {ErrorCode.INVALID_STATE: "This level is in use. You can rename it instead."}

    def get_title(self) -> str:
        return f"Remove {self.object}?"

    def get_back_url(self) -> str:
        return get_list_url(Level)

    def call_service(self, form: Any) -> ServiceResult:
        delete_unused_row(instance=self.object)
        return ServiceResult(f"{self.object} is removed.", self.get_back_url())


class LevelMoveView(ObjectMixin[Level]):
    queryset = Level.objects.all()

    def post(self, request: HttpRequest, pk: int) -> HttpResponse:
        move_level(level=self.object, offset=-1 if request.POST.get("direction") == "up" else 1)
        return redirect(get_list_url(Level))
