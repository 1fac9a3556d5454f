from functools import cached_property
from typing import Any

from django.forms import BaseFormSet
from django.http import HttpResponse

from slopeday.office.base.form_views import ServiceFormView


class ServiceFormSetView(ServiceFormView):
    """A form followed by repeating rows. The formset's extra rows are revealed one at a time."""

    template_name = "office/formset.html"
    formset_class: type[BaseFormSet[Any]]
    formset_heading: str
    add_row_label: str

    @cached_property
    def formset(self) -> BaseFormSet[Any]:
        return self.formset_class(self.request.POST or None, form_kwargs={"center": self.center})

    def list_filled_rows(self) -> list[Any]:
        return [row for row in self.formset if row.is_bound and row.has_changed()]

    def get_visible_row_count(self) -> int:
        return 1 + max(map(self.formset.forms.index, self.list_filled_rows()), default=0)

    def form_valid(self, form: Any) -> HttpResponse:
        return super().form_valid(form) if self.formset.is_valid() else self.form_invalid(form)
