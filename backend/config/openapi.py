"""Settings of drf-spectacular, which generates openapi.yaml."""

SPECTACULAR_SETTINGS = {
    "TITLE": "Slopeday API",
    "VERSION": "1.0.0",
    "SERVE_INCLUDE_SCHEMA": False,
    "POSTPROCESSING_HOOKS": [
        "slopeday.common.schema.add_error_responses",
        "slopeday.messaging.chat.schema.add_socket_events",
        "drf_spectacular.hooks.postprocess_schema_enums",
    ],
    "PATH_CONVERTER_OVERRIDES": {"int": {"type": "string", "pattern": "^[0-9]{1,18}$"}},
    "ENUM_SUFFIX": "",
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "ENUM_NAME_OVERRIDES": {
        "AccountStatus": "slopeday.accounts.models.AccountStatus",
        "AttachmentKind": "slopeday.messaging.models.AttachmentKind",
        "BookingState": "slopeday.bookings.models.BookingState",
        "CancelledBy": "slopeday.bookings.models.CancelledBy",
        "CreditTransactionKind": "slopeday.billing.models.CreditTransactionKind",
        "DeletionRequestState": "slopeday.deletion.models.DeletionRequestState",
        "Discipline": "slopeday.lessons.models.Discipline",
        "ErrorCode": "slopeday.common.errors.ErrorCode",
        "Feature": "slopeday.centers.models.Feature",
        "InvoiceStatus": "slopeday.billing.models.InvoiceStatus",
        "LessonRequestState": "slopeday.bookings.models.LessonRequestState",
        "NotificationCategory": "slopeday.notifications.models.NotificationCategory",
        "NotificationKind": "slopeday.notifications.models.NotificationKind",
        "PunchCardState": "slopeday.billing.models.PunchCardState",
        "RentalCardState": "slopeday.rentals.models.RentalCardState",
        "WaitlistState": "slopeday.bookings.models.WaitlistState",
    },
}
