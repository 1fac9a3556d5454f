from slopeday.office.base.views import PageView
from slopeday.office.site import office_site


class SidebarCountsView(PageView):
    """Every open page polls this, so that its sidebar shows new messages and requests."""

    template_name = "office/parts/sidebar_counts.html"


office_site.register_page("sidebar-counts/", SidebarCountsView, name="sidebar_counts")
