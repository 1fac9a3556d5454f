from django.http import HttpRequest, JsonResponse

from slopeday.office.base.lookups import AccountField, StudentField
from slopeday.office.base.scoping import filter_by_center
from slopeday.office.base.search import filter_by_search
from slopeday.office.base.views import OfficeView

MAX_RESULT_COUNT = 20


class LookupView(OfficeView):
    field_class: type[AccountField | StudentField]

    def get(self, request: HttpRequest) -> JsonResponse:
        field = self.field_class()
        assert field.queryset is not None
        rows = filter_by_center(field.queryset, self.center)
        rows = filter_by_search(rows, field.search_fields, request.GET.get("term", ""))
        results = [
            {"id": row.pk, "text": field.label_from_instance(row)}
            for row in rows[:MAX_RESULT_COUNT]
        ]
        return JsonResponse({"results": results})


class AccountLookupView(LookupView):
    field_class = AccountField


class StudentLookupView(LookupView):
    field_class = StudentField
