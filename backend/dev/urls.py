from django.urls import path

from config.urls import handler400, handler404, handler500
from config.urls import urlpatterns as production_urlpatterns
from dev.google_wallet.views import handle_save_page

__all__ = ["handler400", "handler404", "handler500", "urlpatterns"]

urlpatterns = [
    *production_urlpatterns,
    path("dev/google-wallet/<slug:suffix>", handle_save_page, name="wallet-save-page"),
]
