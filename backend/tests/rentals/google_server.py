import json
import re

from werkzeug import Response

ISSUER_ID = "3388000000012345678"
SERVICE_ACCOUNT_EMAIL = "wallet@slopeday.example"
ACCESS_TOKEN = "local-access-token"


class GoogleServer:
    """Google's token endpoint and generic pass resources, on a local HTTP server."""

    def __init__(self, httpserver):
        self.resources = {"genericClass": {}, "genericObject": {}}
        self.token_assertions = []
        self.token_response = build_response({"access_token": ACCESS_TOKEN, "expires_in": 3600})
        # Answers every API request while it is set.
        self.error_response = None
        httpserver.expect_request("/token").respond_with_handler(self._handle_token_request)
        httpserver.expect_request(re.compile("/v1/")).respond_with_handler(self._handle_api_request)

    def get_only_object(self):
        [pass_object] = self.resources["genericObject"].values()
        return pass_object

    def start_outage(self):
        self.error_response = build_error_response(503)

    def end_outage(self):
        self.error_response = None

    def _handle_token_request(self, request):
        self.token_assertions.append(request.form["assertion"])
        return self.token_response

    def _handle_api_request(self, request):
        if self.error_response:
            return self.error_response
        if request.headers.get("Authorization") != f"Bearer {ACCESS_TOKEN}":
            return build_error_response(401)
        kind, _, resource_id = request.path.removeprefix("/v1/").partition("/")
        if request.method == "POST":
            return self._insert_resource(kind, request.json)
        if resource_id not in self.resources[kind]:
            return build_error_response(404)
        if request.method == "PATCH":
            self.resources[kind][resource_id].update(request.json)
        return build_response(self.resources[kind][resource_id])

    def _insert_resource(self, kind, resource):
        if resource["id"] in self.resources[kind]:
            return build_error_response(409)
        if kind == "genericObject" and resource["classId"] not in self.resources["genericClass"]:
            return build_error_response(404)
        self.resources[kind][resource["id"]] = resource
        return build_response(resource)


def build_response(body, status=200):
    return Response(json.dumps(body), status, content_type="application/json")


def build_error_response(status):
    return build_response({"error": {"code": status}}, status)
