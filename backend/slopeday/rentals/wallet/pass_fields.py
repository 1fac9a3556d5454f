"""A rental card as the fields of Google's GenericObject."""

from datetime import datetime, time

from slopeday.centers.branding import get_logo_url
from slopeday.common.dates import format_date
from slopeday.rentals.models import RentalCard
from slopeday.rentals.wallet.client import PassFields

ERASED_TEXT = "Deleted"


def build_pass_fields(rental_card: RentalCard) -> PassFields:
    center = rental_card.student.account.center
    logo_url = get_logo_url(center)
    start = datetime.combine(rental_card.valid_from, time.min, center.zone)
    end = datetime.combine(rental_card.valid_to, time.max, center.zone)
    return {
        "state": "EXPIRED" if rental_card.returned_on else "ACTIVE",
        "cardTitle": _localize_text(center.name),
        "header": _localize_text(rental_card.item),
        "subheader": _localize_text(rental_card.student.first_name),
        "hexBackgroundColor": center.brand_color,
        "barcode": _build_barcode(rental_card.code),
        "validTimeInterval": {
            "start": {"date": start.isoformat(timespec="seconds")},
            "end": {"date": end.isoformat(timespec="seconds")},
        },
        "textModulesData": [
            {"id": "from", "header": "Valid from", "body": format_date(rental_card.valid_from)},
            {"id": "to", "header": "Valid to", "body": format_date(rental_card.valid_to)},
        ],
        **({"logo": {"sourceUri": {"uri": logo_url}}} if logo_url else {}),
    }


def build_erased_pass_fields() -> PassFields:
    """Google cannot delete an object, so this expires it and overwrites the personal fields."""
    return {
        "state": "EXPIRED",
        "header": _localize_text("Rental card"),
        "subheader": _localize_text(ERASED_TEXT),
        "barcode": _build_barcode(ERASED_TEXT),
    }


def _localize_text(text: str) -> PassFields:
    return {"defaultValue": {"language": "en", "value": text}}


def _build_barcode(code: str) -> PassFields:
    return {"type": "QR_CODE", "value": code, "alternateText": code}
