from functools import cached_property

from django import forms
from django.db.models import Model

from slopeday.accounts.models import Account
from slopeday.office.base.links import get_list_url, get_object_url
from slopeday.office.base.query_values import parse_query_value
from slopeday.office.base.views import PageView


class AccountQueryMixin(PageView):
    """A page that returns to the `account` of its query string, or else to `list_model`'s list."""

    list_model: type[Model]

    @cached_property
    def account(self) -> Account | None:
        field = forms.ModelChoiceField(self.center.accounts.all())
        account: Account | None = parse_query_value(field, self.request.GET.get("account"))
        return account

    def get_back_url(self) -> str:
        return get_object_url(self.account) if self.account else get_list_url(self.list_model)
