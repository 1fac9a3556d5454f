from typing import Any

from django.http import HttpRequest, HttpResponseBase
from django.shortcuts import redirect

from slopeday.deletion.models import DeletionRequest, DeletionRequestState
from slopeday.deletion.services import complete_deletion_request
from slopeday.office.base.form_views import ObjectFormView, ServiceResult
from slopeday.office.base.links import HeaderButton, get_list_url, get_object_url
from slopeday.office.sections.families.selectors import list_upcoming_bookings
from slopeday.rentals.models import RentalCard


class DeletionCompleteView(ObjectFormView[DeletionRequest]):
    queryset = DeletionRequest.objects.all()
    title = "Delete this family’s data?"
    template_name = "office/deletion_requests/complete.html"
    description = (
        "This erases their details, students, lessons, cards, messages and photos for good, and "
        "e-mails them a confirmation. Invoices and payments are kept."
    )
    submit_label = "Delete their data"
    is_destructive = True
    history_text = "Completed the request"

    def dispatch(self, request: HttpRequest, *args: Any, **kwargs: Any) -> HttpResponseBase:
        if self.object.state == DeletionRequestState.DONE:
            return redirect(self.get_back_url())
        return super().dispatch(request, *args, **kwargs)

    def get_subtitle(self) -> str:
        return f"{self.object.account} · {self.object.account.email}"

    def get_back_url(self) -> str:
        return get_list_url(DeletionRequest)

    def get_header_buttons(self) -> list[HeaderButton]:
        return [HeaderButton("Open family", get_object_url(self.object.account), "group")]

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        account = self.object.account
        invoices = account.invoices.exclude(balance_cents=0)
        rental_cards = RentalCard.objects.filter(student__account=account, returned_on=None)
        return super().get_context_data(
            booking_count=list_upcoming_bookings(account=account).count(),
            due_cents=sum(invoice.due_cents for invoice in invoices),
            refund_due_cents=sum(invoice.refund_due_cents for invoice in invoices),
            unreturned_rental_count=rental_cards.count(),
            **kwargs,
        )

    def call_service(self, form: Any) -> ServiceResult:
        complete_deletion_request(deletion_request=self.object)
        return self.build_result("The family’s data is deleted.")
