from playwright.sync_api import expect

from tests.accounts.factories import PASSWORD
from tests.oauth.helpers import build_authorize_url


def fill_credentials(page, account, password):
    page.goto(build_authorize_url(account.center))
    page.get_by_label("E-mail").fill(account.email)
    page.get_by_label("Password").fill(password)


def test_sign_in_form_redirects_to_the_app(page, account):
    fill_credentials(page, account, PASSWORD)

    with page.expect_response(lambda response: response.request.method == "POST") as response:
        page.get_by_role("button", name="Sign in").click(no_wait_after=True)

    assert response.value.headers["location"].startswith("app.slopeday:/oauth-callback?code=")


def test_wrong_password_keeps_the_typed_address(page, account):
    fill_credentials(page, account, "wrong")

    page.get_by_role("button", name="Sign in").click()

    expect(page.get_by_role("alert")).to_have_text("The e-mail or password is not right.")
    expect(page.get_by_label("E-mail")).to_have_value(account.email)


def test_password_reset_leads_back_to_sign_in(page, account):
    page.goto(build_authorize_url(account.center))
    page.get_by_role("link", name="Forgot your password?").click()
    page.get_by_label("E-mail").fill(account.email)
    page.get_by_role("button", name="Send link").click()
    expect(page.get_by_role("heading", name="Check your e-mail")).to_be_visible()

    page.get_by_role("link", name="Back to sign-in").click()

    expect(page.get_by_role("heading", name="Sign in")).to_be_visible()
