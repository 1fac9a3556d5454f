from typing import Any

from django.conf import settings
from rest_framework import serializers

from slopeday.accounts.tokens import TokenPair

REQUIRED_FIELDS_BY_GRANT_TYPE = {
    "authorization_code": ["code", "redirect_uri", "code_verifier"],
    "refresh_token": ["refresh_token"],
}


class TokenInputSerializer(serializers.Serializer[Any]):
    grant_type = serializers.ChoiceField(list(REQUIRED_FIELDS_BY_GRANT_TYPE))
    client_id = serializers.ChoiceField([settings.OAUTH_CLIENT_ID])
    code = serializers.CharField(required=False)
    redirect_uri = serializers.CharField(required=False)
    code_verifier = serializers.CharField(required=False)
    refresh_token = serializers.CharField(required=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        for name in REQUIRED_FIELDS_BY_GRANT_TYPE[attrs["grant_type"]]:
            if name not in attrs:
                raise serializers.ValidationError({name: "This field is required."})
        return attrs


class RevocationInputSerializer(serializers.Serializer[Any]):
    token = serializers.CharField()
    client_id = serializers.CharField(required=False)


class TokenPairSerializer(serializers.Serializer[TokenPair]):
    access_token = serializers.CharField()
    refresh_token = serializers.CharField()
    token_type = serializers.CharField()
    expires_in = serializers.IntegerField()


class OAuthErrorSerializer(serializers.Serializer[Any]):
    error = serializers.CharField(help_text="An RFC 6749 error code, or `inactive`.")
    error_description = serializers.CharField()
