from slopeday.office.base.navigation import NavigationGroup, NavigationItem
from slopeday.office.sections.today.views import TodayView
from slopeday.office.site import office_site

office_site.register_page("today/", TodayView, name="today")
office_site.register_navigation_item(
    NavigationItem("Today", "wb_sunny", "today", NavigationGroup.DESK, 10)
)
