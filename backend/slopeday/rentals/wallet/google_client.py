import logging
import time
from http import HTTPStatus

from google.auth import jwt
from google.auth.exceptions import GoogleAuthError
from google.auth.transport.requests import AuthorizedSession
from google.oauth2.service_account import Credentials
from requests import HTTPError, RequestException

from slopeday.common.errors import ErrorCode, UnavailableError
from slopeday.rentals.wallet.client import PassFields

logger = logging.getLogger(__name__)

SAVE_URL = "https://pay.google.com/gp/v/save/"
SCOPE = "https://www.googleapis.com/auth/wallet_object.issuer"
CLASS_SUFFIX = "slopeday-rental"
TIMEOUT_SECONDS = 5


class GoogleWalletClient:
    def __init__(self, *, api_url: str, issuer_id: str, key_file: str, origin: str) -> None:
        self._api_url = api_url
        self._issuer_id = issuer_id
        self._origin = origin
        self._credentials = Credentials.from_service_account_file(key_file, scopes=[SCOPE])
        self._session = AuthorizedSession(self._credentials)

    def create_object(self, suffix: str, fields: PassFields) -> None:
        class_id = self._build_id(CLASS_SUFFIX)
        pass_object = {**fields, "id": self._build_id(suffix), "classId": class_id}
        self._send_request("POST", "genericClass", {"id": class_id}, HTTPStatus.CONFLICT)
        self._send_request("POST", "genericObject", pass_object, HTTPStatus.CONFLICT)

    def update_object(self, suffix: str, fields: PassFields) -> bool:
        path = f"genericObject/{self._build_id(suffix)}"
        return self._send_request("PATCH", path, fields, HTTPStatus.NOT_FOUND) is not None

    def has_users(self, suffix: str) -> bool:
        path = f"genericObject/{self._build_id(suffix)}"
        pass_object = self._send_request("GET", path, None, HTTPStatus.NOT_FOUND)
        return bool(pass_object and pass_object.get("hasUsers"))

    def create_save_url(self, suffix: str) -> str:
        # Only the id is signed: a whole object would exceed the JWT's limit of 1,800 characters.
        claims = {
            "iss": self._credentials.service_account_email,
            "aud": "google",
            "typ": "savetowallet",
            "iat": int(time.time()),
            "origins": [self._origin],
            "payload": {"genericObjects": [{"id": self._build_id(suffix)}]},
        }
        token: bytes = jwt.encode(self._credentials.signer, claims)
        return SAVE_URL + token.decode()

    def _build_id(self, suffix: str) -> str:
        return f"{self._issuer_id}.{suffix}"

    def _send_request(
        self, method: str, path: str, body: PassFields | None, ignored_status: HTTPStatus
    ) -> PassFields | None:
        """Return the response's JSON, or None if its status is `ignored_status`."""
        try:
            response = self._session.request(
                method, self._api_url + path, json=body, timeout=TIMEOUT_SECONDS
            )
            if response.status_code == ignored_status:
                return None
            response.raise_for_status()
            return dict(response.json())
        except (RequestException, GoogleAuthError) as error:
            cause = error.response.text if isinstance(error, HTTPError) else error
            logger.warning("Google Wallet request %s %s failed: %s", method, path, cause)
            raise UnavailableError(
                ErrorCode.UNAVAILABLE, "The request to Google Wallet failed."
            ) from error
