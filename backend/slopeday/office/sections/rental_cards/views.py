from typing import Any

from django.forms import model_to_dict

from slopeday.office.base.card_sales import CardSaleView
from slopeday.office.base.form_views import ObjectFormView, ServiceResult
from slopeday.office.base.links import HeaderButton, get_object_url
from slopeday.office.base.views import ObjectPageView
from slopeday.office.sections.rental_cards.forms import RentalCardEditForm, RentalCardIssueForm
from slopeday.rentals.models import RentalCard
from slopeday.rentals.services import change_rental_card, issue_rental_card, return_rental_card


class RentalCardIssueView(CardSaleView):
    list_model = RentalCard
    title = "Issue a rental card"
    form_class = RentalCardIssueForm

    def issue_card(self, **values: Any) -> RentalCard:
        return issue_rental_card(**values)


class RentalCardDetailView(ObjectPageView[RentalCard]):
    queryset = RentalCard.objects.select_related("student__account")
    template_name = "office/rental_cards/detail.html"

    def get_header_buttons(self) -> list[HeaderButton]:
        buttons = [HeaderButton("Edit", get_object_url(self.object, "edit"), "edit")]
        if self.object.returned_on is None:
            url = get_object_url(self.object, "return")
            buttons.append(HeaderButton("Mark as returned", url, "check", is_primary=True))
        return buttons

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        return super().get_context_data(card=self.object, **kwargs)


class RentalCardEditView(ObjectFormView[RentalCard]):
    queryset = RentalCard.objects.all()
    title = "Edit rental card"
    form_class = RentalCardEditForm
    history_text = "Edited the card"

    def get_initial(self) -> dict[str, Any]:
        return model_to_dict(self.object)

    def call_service(self, form: RentalCardEditForm) -> ServiceResult:
        change_rental_card(rental_card=self.object, **form.cleaned_data)
        return self.build_result("Card saved.")


class RentalCardReturnView(ObjectFormView[RentalCard]):
    queryset = RentalCard.objects.all()
    title = "Mark as returned?"
    description = "The card ends today, in the app and in Google Wallet. This can’t be undone."
    submit_label = "Mark as returned"
    history_text = "Marked it as returned"

    def call_service(self, form: Any) -> ServiceResult:
        return_rental_card(rental_card=self.object)
        return self.build_result("Marked as returned.")
