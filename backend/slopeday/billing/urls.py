from django.urls import path

from slopeday.billing import views

urlpatterns = [
    path("punchcards", views.PunchCardListView.as_view()),
    path("punchcards/<int:id>", views.PunchCardDetailView.as_view()),
    path("punchcards/<int:id>/transactions", views.CreditTransactionListView.as_view()),
    path("invoices", views.InvoiceListView.as_view()),
    path("invoices/<int:id>", views.InvoiceDetailView.as_view()),
    path("invoices/<int:id>/pdf", views.InvoicePdfView.as_view(), name="invoice-pdf"),
]
