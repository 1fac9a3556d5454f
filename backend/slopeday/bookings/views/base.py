from drf_spectacular.utils import OpenApiParameter

from slopeday.accounts.api import AccountAPIView

IDEMPOTENCY_KEY_PARAMETER = OpenApiParameter(
    "Idempotency-Key",
    location=OpenApiParameter.HEADER,
    description="Unique per account. For 7 days, a repeat returns what the first request created.",
)


class BookingsAPIView(AccountAPIView):
    def get_student_ids(self, student_id: int | None) -> list[int]:
        """Return `student_id` after checking its account, or all the account's students."""
        if student_id is None:
            return list(self.account.students.values_list("pk", flat=True))
        return [self.get_student(student_id).pk]

    def get_idempotency_key(self) -> str | None:
        key: str | None = self.request.META.get("HTTP_IDEMPOTENCY_KEY")
        return key
