import re

from django.contrib.messages import get_messages
from django.test import Client

from tests.accounts.factories import PASSWORD


def create_office_client(staff_user):
    client = Client()
    client.force_login(staff_user)
    return client


def sign_in_browser(page, email):
    page.goto("/office/sign-in/")
    page.get_by_label("E-mail").fill(email)
    page.get_by_label("Password").fill(PASSWORD)
    page.get_by_role("button", name="Sign in").click()
    page.get_by_role("navigation", name="Sections").wait_for()


def get_form_errors(response):
    return response.context["form"].errors


def get_last_message(response):
    return str(list(get_messages(response.wsgi_request))[-1])


def get_listed_rows(response):
    return list(response.context["cl"].result_list)


def extract_link(email):
    return re.search(r"http\S+", email.body).group()


def build_formset_data(rows):
    data = {"form-TOTAL_FORMS": len(rows), "form-INITIAL_FORMS": 0}
    for index, row in enumerate(rows):
        data |= {f"form-{index}-{name}": value for name, value in row.items()}
    return data
