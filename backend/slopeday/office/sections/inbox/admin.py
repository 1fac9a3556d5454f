from django.contrib import admin
from django.db.models import QuerySet
from django.template.loader import render_to_string

from slopeday.centers.models import Center
from slopeday.messaging.models import Thread
from slopeday.messaging.selectors import get_message_preview
from slopeday.office.base.model_admin import CenterModelAdmin
from slopeday.office.base.navigation import NavigationGroup, NavigationItem
from slopeday.office.sections.inbox import views
from slopeday.office.site import office_site


@admin.register(Thread, site=office_site)
class ThreadAdmin(CenterModelAdmin):
    title = "Inbox"
    url_prefix = "inbox"
    empty_title = "No messages yet"
    empty_message = "Messages from the app arrive here. To write first, open a family."
    change_list_template = "office/inbox/list.html"
    object_pages = {
        "change": views.ThreadView,
        "new-messages": views.NewMessagesView,
        "earlier-messages": views.EarlierMessagesView,
    }
    list_display = ["render_thread"]
    list_select_related = ["account", "last_message__attachment"]
    search_fields = ["account__name", "account__email", "account__students__first_name"]
    search_help_text = "Search by family or student"

    @admin.display(description="Unread first")
    def render_thread(self, thread: Thread) -> str:
        preview = get_message_preview(thread.last_message) if thread.last_message else ""
        return render_to_string("office/inbox/row.html", {"thread": thread, "preview": preview})


def list_unread_threads(center: Center) -> QuerySet[Thread]:
    return center.threads.filter(is_unread_by_staff=True)


office_site.register_page("inbox/files/<int:pk>/", views.AttachmentView, name="attachment")
office_site.register_navigation_item(
    NavigationItem(
        "Inbox",
        "chat_bubble",
        "messaging_thread_changelist",
        NavigationGroup.DESK,
        20,
        list_unread_threads,
    )
)
