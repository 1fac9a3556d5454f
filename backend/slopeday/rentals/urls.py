from django.urls import path

from slopeday.rentals import views

urlpatterns = [
    path("rental-cards", views.RentalCardListView.as_view()),
    path("rental-cards/<int:id>", views.RentalCardDetailView.as_view()),
    path("rental-cards/<int:id>/wallet-save", views.WalletSaveView.as_view()),
    path("rental-cards/<int:id>/wallet-check", views.WalletCheckView.as_view()),
]
