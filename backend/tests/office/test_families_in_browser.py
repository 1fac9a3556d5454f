from playwright.sync_api import expect

from slopeday.accounts.services import create_account
from tests.office.family_import.files import HEADINGS, build_csv, build_xlsx


def test_file_is_previewed_and_then_imported(office_page, student, tmp_path):
    file_path = tmp_path / "families.xlsx"
    file_path.write_bytes(build_xlsx([HEADINGS, ["kim@example.com", "Kim Smith", "", "Sam"]]))
    office_page.goto("/office/families/import/")

    office_page.get_by_label("Your file").set_input_files(file_path)
    office_page.get_by_role("button", name="Import 1 family and 1 student").click()

    expect(office_page.get_by_role("row", name="Kim Smith")).to_contain_text("No password yet")


def test_plain_csv_is_imported_in_the_chosen_code_page(office_page, tmp_path):
    file_path = tmp_path / "families.csv"
    file_path.write_bytes(build_csv([HEADINGS, ["jiri@example.com", "Jiří Dvořák"]], "cp1250"))
    office_page.goto("/office/families/import/")

    office_page.get_by_label("Your file").set_input_files(file_path)
    office_page.get_by_label("Central European").click()
    office_page.get_by_role("button", name="Import 1 family").click()

    expect(office_page.get_by_role("link", name="Jiří Dvořák")).to_be_visible()


def test_error_disappears_when_its_field_is_edited(office_page):
    office_page.goto("/office/families/add/")
    office_page.get_by_role("button", name="Send invitation").click()
    expect(office_page.get_by_text("This field is required.")).to_have_count(2)

    office_page.get_by_label("Full name").fill("Kim Smith")

    expect(office_page.get_by_text("This field is required.")).to_have_count(1)


def test_selected_families_are_invited(office_page, center):
    create_account(center=center, email="kim@example.com", name="Kim Smith")
    office_page.goto("/office/families/")

    office_page.get_by_role("checkbox").first.check()
    expect(office_page.get_by_text("1 of 1 selected")).to_be_visible()
    office_page.get_by_role("button", name="Send invitations").click()

    expect(office_page.get_by_role("status")).to_contain_text("1 invitation sent.")


def test_student_is_found_by_typing(office_page, student):
    office_page.goto("/office/punch-cards/add/")
    office_page.get_by_role("combobox").click()
    office_page.keyboard.type("berger")
    office_page.get_by_role("option", name="Mia · Anna Berger").click()
    office_page.get_by_label("Card name").fill("Holiday card")
    office_page.get_by_label("Credits").fill("5")

    office_page.get_by_role("button", name="Issue card").click()

    expect(office_page.get_by_text("Holiday card · Mia")).to_be_visible()
