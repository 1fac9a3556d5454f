from typing import Any

from slopeday.centers.branding import get_logo_path
from slopeday.centers.models import Center
from slopeday.office.base.form_views import ServiceFormView, ServiceResult
from slopeday.office.base.navigation import NavigationGroup, NavigationItem
from slopeday.office.sections.center_settings.forms import CenterSettingsForm
from slopeday.office.sections.center_settings.services import save_center_settings
from slopeday.office.site import office_site


class CenterSettingsView(ServiceFormView):
    title = "Center settings"
    template_name = "office/center_settings/form.html"
    form_class = CenterSettingsForm

    def get_initial(self) -> dict[str, Any]:
        return {"tax_rate": f"{self.center.tax_rate.normalize():f}"}

    def get_form_kwargs(self) -> dict[str, Any]:
        # Validation writes to the instance, so it must not be the one that the sidebar shows.
        return {**super().get_form_kwargs(), "instance": Center.objects.get(pk=self.center.pk)}

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        return super().get_context_data(logo_path=get_logo_path(self.center), **kwargs)

    def call_service(self, form: CenterSettingsForm) -> ServiceResult:
        if form.cleaned_data["new_logo"] or form.cleaned_data["remove_logo"]:
            form.instance.logo = form.cleaned_data["new_logo"] or ""
        save_center_settings(center=form.instance)
        return ServiceResult("Settings saved.", self.request.path)


office_site.register_page("settings/", CenterSettingsView, name="center_settings")
office_site.register_navigation_item(
    NavigationItem("Center", "tune", "center_settings", NavigationGroup.SETTINGS, 10)
)
