from typing import Any

from slopeday.billing.models import PunchCard
from slopeday.billing.services.credits import adjust_credits, change_punch_card, issue_punch_card
from slopeday.billing.services.validation import MAX_CREDITS
from slopeday.common.errors import ErrorCode
from slopeday.office.base.card_sales import CardSaleView
from slopeday.office.base.form_views import ObjectFormView, ServiceResult
from slopeday.office.base.links import HeaderButton, get_object_url
from slopeday.office.base.views import ObjectPageView
from slopeday.office.sections.punch_cards import forms


class PunchCardIssueView(CardSaleView):
    list_model = PunchCard
    title = "Issue a punch card"
    form_class = forms.PunchCardIssueForm

    def issue_card(self, **values: Any) -> PunchCard:
        return issue_punch_card(**values)


class PunchCardDetailView(ObjectPageView[PunchCard]):
    queryset = PunchCard.objects.select_related("student__account")
    template_name = "office/punch_cards/detail.html"

    def get_header_buttons(self) -> list[HeaderButton]:
        adjust_url = get_object_url(self.object, "adjust")
        return [
            HeaderButton("Edit", get_object_url(self.object, "edit"), "edit"),
            HeaderButton("Adjust credits", adjust_url, "exposure", is_primary=True),
        ]

    def get_context_data(self, **kwargs: Any) -> dict[str, Any]:
        transactions = self.object.transactions.order_by("-pk")
        return super().get_context_data(card=self.object, transactions=transactions, **kwargs)


class PunchCardEditView(ObjectFormView[PunchCard]):
    queryset = PunchCard.objects.all()
    title = "Edit punch card"
    form_class = forms.PunchCardEditForm
    history_text = "Edited the name or last valid day"

    def get_initial(self) -> dict[str, Any]:
        return {"name": self.object.name, "expires_on": self.object.expires_on}

    def call_service(self, form: forms.PunchCardEditForm) -> ServiceResult:
        change_punch_card(punch_card=self.object, **form.cleaned_data)
        return self.build_result("Card saved.")


class CreditAdjustmentView(ObjectFormView[PunchCard]):
    queryset = PunchCard.objects.all()
    title = "Adjust credits"
    form_class = forms.CreditAdjustmentForm
    history_text = "Adjusted the credits"
    error_messages = {
        ErrorCode.INSUFFICIENT_CREDITS: "The card doesn’t have that many credits left.",
        ErrorCode.INVALID: f"A card holds at most {MAX_CREDITS:,} credits.",
    }

    def get_subtitle(self) -> str:
        card = self.object
        return f"{card} · {card.student} · {card.credits_left} of {card.total} left"

    def call_service(self, form: forms.CreditAdjustmentForm) -> ServiceResult:
        adjust_credits(
            punch_card=self.object,
            credits_delta=form.cleaned_data["sign"] * form.cleaned_data["credits"],
            description=form.cleaned_data["description"],
        )
        return self.build_result("Credits adjusted.")
