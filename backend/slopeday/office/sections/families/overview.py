from typing import Any

from slopeday.accounts.models import Account
from slopeday.billing.selectors import get_account_punch_cards
from slopeday.bookings.models import LessonRequest, LessonRequestState
from slopeday.messaging.models import Thread
from slopeday.office.base.links import HeaderButton, get_object_url
from slopeday.office.base.views import ObjectPageView
from slopeday.office.sections.families import selectors
from slopeday.rentals.models import RentalCard

MAX_UPCOMING_ROW_COUNT = 40
MAX_ROW_COUNT = 5


class FamilyOverviewView(ObjectPageView[Account]):
    queryset = selectors.list_unerased_accounts()
    template_name = "office/families/overview.html"

    def get_subtitle(self) -> str:
        return " · ".join(filter(None, [self.object.email, self.object.phone]))

    def get_header_buttons(self) -> list[HeaderButton]:
        thread_url = get_object_url(Thread(account=self.object))
        return [
            HeaderButton("Edit", get_object_url(self.object, "edit"), "edit"),
            HeaderButton("Message", thread_url, "chat_bubble", is_primary=True),
        ]

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        account = self.object
        upcoming_bookings = selectors.list_upcoming_bookings(account=account)
        punch_cards = get_account_punch_cards(account=account).select_related("student")
        rental_cards = RentalCard.objects.filter(student__account=account).select_related("student")
        return super().get_context_data(
            account=account,
            students=account.students.select_related("level"),
            upcoming_bookings=upcoming_bookings[:MAX_UPCOMING_ROW_COUNT],
            past_bookings=selectors.list_past_bookings(account=account)[:MAX_ROW_COUNT],
            pending_request_count=LessonRequest.objects.filter(
                student__account=account, state=LessonRequestState.PENDING
            ).count(),
            punch_cards=punch_cards.order_by("-pk")[:MAX_ROW_COUNT],
            invoices=account.invoices.order_by("-issued_on", "-pk")[:MAX_ROW_COUNT],
            rental_cards=rental_cards.order_by("-pk")[:MAX_ROW_COUNT],
            **kwargs,
        )
