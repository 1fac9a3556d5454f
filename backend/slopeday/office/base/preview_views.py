from typing import Any

from django.http import HttpResponse
from django.shortcuts import render

from slopeday.office.base.form_views import ServiceFormView


class PreviewFormView(ServiceFormView):
    """A form that shows its effect before it calls the service.

    The preview's template extends office/preview.html, which posts the input again with a `step`.
    """

    preview_template_name: str

    def build_preview(self, form: Any) -> dict[str, Any]:
        """Return the context of the preview's template."""
        raise NotImplementedError

    def form_valid(self, form: Any) -> HttpResponse:
        step = self.request.POST.get("step")
        if step == "confirm":
            return super().form_valid(form)
        if step == "edit":
            return self.render_to_response(self.get_context_data(form=form))
        # The header's back link would discard the input.
        context = self.get_context_data(form=form, back_url=None, **self.build_preview(form))
        return render(self.request, self.preview_template_name, context)
