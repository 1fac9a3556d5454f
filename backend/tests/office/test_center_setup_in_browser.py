from playwright.sync_api import expect

from slopeday.accounts.models import StaffUser
from slopeday.centers.models import Center
from slopeday.centers.tasks import send_queued_emails
from tests.accounts.factories import PASSWORD
from tests.helpers import create_token_client
from tests.oauth.helpers import build_authorize_url, exchange_code, get_redirect_query
from tests.office.helpers import extract_link, sign_in_browser


def open_form(page, section, button):
    page.get_by_role("navigation").get_by_role("link", name=section, exact=True).click()
    page.get_by_role("link", name=button).click()


def submit_form(page, button, expected_message):
    page.get_by_role("button", name=button, exact=True).click()
    expect(page.get_by_role("status")).to_contain_text(expected_message)


def add_center(page):
    open_form(page, "Centers", "Add a center")
    page.get_by_label("Center name").fill("Höhenweg Ski")
    page.get_by_label("Town").fill("Davos")
    page.get_by_label("Time zone").select_option("Europe/Zurich")
    page.get_by_label("Currency").select_option("CHF")
    page.get_by_label("Contact e-mail").fill("desk@example.com")
    page.get_by_label("First name").fill("Reto")
    page.get_by_label("E-mail", exact=True).fill("reto@example.com")
    submit_form(page, "Add center", "Invitation sent to reto@example.com.")


def choose_password(page, email):
    page.goto(extract_link(email))
    page.get_by_label("New password").fill(PASSWORD)
    page.get_by_label("Repeat password").fill(PASSWORD)
    with page.expect_navigation():
        page.keyboard.press("Enter")


def add_level_and_instructor(page):
    open_form(page, "Levels", "Add a level")
    page.get_by_label("Name", exact=True).fill("Penguin")
    page.get_by_label("Skills").fill("Gliding\nStopping")
    submit_form(page, "Add level", "Penguin is added.")
    open_form(page, "Instructors", "Add an instructor")
    page.get_by_label("First name").fill("Jonas")
    submit_form(page, "Save", "Jonas is saved.")


def invite_family(page):
    open_form(page, "Families", "Invite a family")
    page.get_by_label("Full name").fill("Ewa Nowak")
    page.get_by_label("E-mail").fill("ewa@example.com")
    page.get_by_role("button", name="Add another student").click()
    student_row = page.get_by_role("group", name="Row 2")
    student_row.get_by_label("First name").fill("Łucja")
    student_row.get_by_label("Level").select_option(label="Penguin")
    submit_form(page, "Send invitation", "Invitation sent to ewa@example.com.")


def sign_in_on_hosted_page(page):
    """Return an API client with the account's first access token."""
    page.goto(build_authorize_url(Center.objects.get()))
    page.get_by_label("E-mail").fill("ewa@example.com")
    page.get_by_label("Password").fill(PASSWORD)
    with page.expect_response(lambda response: response.request.method == "POST") as response:
        page.get_by_role("button", name="Sign in").click(no_wait_after=True)
    code = get_redirect_query({"Location": response.value.headers["location"]})["code"]
    return create_token_client(exchange_code(code).json()["access_token"])


def test_empty_database_leads_to_the_first_sign_in_of_a_family(page, mailoutbox):
    operator = StaffUser.objects.create_superuser("operator@example.com", "Olga", PASSWORD)
    sign_in_browser(page, operator.email)
    add_center(page)
    choose_password(page, mailoutbox.pop())
    add_level_and_instructor(page)
    invite_family(page)
    send_queued_emails()
    choose_password(page, mailoutbox.pop())

    api_client = sign_in_on_hosted_page(page)

    [student] = api_client.get("/me").json()["students"]
    assert (student["firstName"], student["levelCode"]) == ("Łucja", "penguin")
