from tests.helpers import create_api_client


def fetch_card(card):
    return create_api_client(card.student.account).get(f"/rental-cards/{card.pk}").json()


def request_save_link(card):
    return create_api_client(card.student.account).post(f"/rental-cards/{card.pk}/wallet-save")


def check_wallet(card):
    return create_api_client(card.student.account).post(f"/rental-cards/{card.pk}/wallet-check")
