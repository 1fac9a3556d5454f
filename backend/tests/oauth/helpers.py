from urllib.parse import parse_qsl, urlencode, urlsplit

from django.test import Client

from tests.accounts.factories import PASSWORD

CLIENT_ID = "slopeday-mobile"
REDIRECT_URI = "app.slopeday:/oauth-callback"
# The example pair of RFC 7636, appendix B.
CODE_VERIFIER = "dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk"
CODE_CHALLENGE = "E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM"


def build_authorize_url(center, **overrides):
    query = {
        "client_id": CLIENT_ID,
        "redirect_uri": REDIRECT_URI,
        "response_type": "code",
        "code_challenge": CODE_CHALLENGE,
        "code_challenge_method": "S256",
        "state": "state-1",
        **overrides,
    }
    return f"/oauth/{center.tenant_id}/authorize?{urlencode(query)}"


def submit_sign_in(center, email, password=PASSWORD):
    return Client().post(build_authorize_url(center), {"email": email, "password": password})


def get_redirect_query(response):
    return dict(parse_qsl(urlsplit(response["Location"]).query))


def request_code(account):
    return get_redirect_query(submit_sign_in(account.center, account.email))["code"]


def post_form(path, **fields):
    body = urlencode({"client_id": CLIENT_ID, **fields})
    return Client().post(path, body, content_type="application/x-www-form-urlencoded")


def exchange_code(code, **overrides):
    fields = {"redirect_uri": REDIRECT_URI, "code_verifier": CODE_VERIFIER, **overrides}
    return post_form("/oauth/token", grant_type="authorization_code", code=code, **fields)


def refresh_tokens(refresh_token):
    return post_form("/oauth/token", grant_type="refresh_token", refresh_token=refresh_token)


def get_oauth_error(response):
    return response.status_code, response.json()["error"]
