import segno
from django.http import Http404, HttpRequest, HttpResponse
from django.shortcuts import redirect, render

from dev.google_wallet.client import StandInWalletClient


def handle_save_page(request: HttpRequest, suffix: str) -> HttpResponse:
    client = StandInWalletClient()
    pass_object = client.get_object(suffix)
    if pass_object is None:
        raise Http404(f"No pass object has the suffix {suffix}.")
    if request.method == "POST":
        client.update_object(suffix, {"hasUsers": request.POST.get("action") == "save"})
        return redirect(request.path)

    qr_code = segno.make_qr(pass_object["barcode"]["value"])
    context = {"pass": pass_object, "qr_code_url": qr_code.png_data_uri(scale=10)}
    return render(request, "google_wallet/save.html", context)
