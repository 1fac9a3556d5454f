from collections.abc import Iterable

from django.db.models import Model, QuerySet

from slopeday.accounts.models import StaffUser
from slopeday.office.models import HistoryEntry

MAX_VISIBLE_ENTRY_COUNT = 20


def record_history(*, instances: Iterable[Model], staff_user: StaffUser, text: str) -> None:
    HistoryEntry.objects.bulk_create(
        HistoryEntry(
            model_label=instance._meta.label_lower,
            object_id=instance.pk,
            staff_user=staff_user,
            text=text,
        )
        for instance in instances
    )


def list_history(instance: Model) -> QuerySet[HistoryEntry]:
    entries = HistoryEntry.objects.filter(
        model_label=instance._meta.label_lower, object_id=instance.pk
    )
    return entries.select_related("staff_user").order_by("-pk")[:MAX_VISIBLE_ENTRY_COUNT]
