from datetime import datetime, timedelta

from rest_framework import serializers

from slopeday.centers.branding import get_logo_path
from slopeday.centers.models import Center, Feature
from slopeday.common.money import get_currency_exponent
from slopeday.common.serializers import IdField


class CenterSerializer(serializers.Serializer[Center]):
    id = IdField()
    name = serializers.CharField()
    town = serializers.CharField()
    logoUrl = serializers.SerializerMethodField("get_logo_url")
    tenantId = serializers.CharField(source="tenant_id")
    features = serializers.ListField(child=serializers.ChoiceField(Feature.choices))
    cancelWindowHours = serializers.IntegerField(source="cancel_window_hours")
    timezone = serializers.CharField()
    utcOffsetMinutes = serializers.SerializerMethodField("get_utc_offset_minutes")
    brandColor = serializers.CharField(source="brand_color")
    phone = serializers.CharField()
    email = serializers.CharField()
    address = serializers.CharField()
    currency = serializers.CharField()
    currencyExponent = serializers.SerializerMethodField("get_currency_exponent")

    def get_logo_url(self, center: Center) -> str | None:
        return get_logo_path(center)

    def get_utc_offset_minutes(self, center: Center) -> int:
        offset = datetime.now(center.zone).utcoffset() or timedelta()
        return offset // timedelta(minutes=1)

    def get_currency_exponent(self, center: Center) -> int:
        return get_currency_exponent(center.currency)
