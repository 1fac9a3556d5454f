from django.urls import path

from slopeday.bookings.views import bookings, lesson_requests, lessons, quotes, slots, waitlist

urlpatterns = [
    path("slots", slots.SlotListView.as_view()),
    path("slots/days", slots.SlotDayListView.as_view()),
    path("quotes", quotes.QuoteView.as_view()),
    path("bookings", bookings.BookingListView.as_view()),
    path("bookings/batch", bookings.BookingBatchView.as_view()),
    path("bookings/<int:id>", bookings.BookingDetailView.as_view()),
    path("bookings/<int:id>/cancel", bookings.BookingCancelView.as_view()),
    path("schedule", lessons.ScheduleView.as_view()),
    path("progress", lessons.ProgressView.as_view()),
    path("requests", lesson_requests.LessonRequestListView.as_view()),
    path("requests/<int:id>/withdraw", lesson_requests.LessonRequestWithdrawView.as_view()),
    path("waitlist", waitlist.WaitlistListView.as_view()),
    path("waitlist/<int:id>/leave", waitlist.WaitlistLeaveView.as_view()),
]
