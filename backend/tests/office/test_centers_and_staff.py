from unittest.mock import Mock

import pytest

from slopeday.accounts.models import StaffUser
from slopeday.centers.models import Center
from tests.accounts.factories import StaffUserFactory
from tests.office.helpers import extract_link

CENTER_DATA = {
    "name": "Höhenweg Ski",
    "town": "Davos",
    "timezone": "Europe/Zurich",
    "currency": "CHF",
    "email": "desk@example.com",
    "staff-first_name": "Reto",
    "staff-email": "Reto@example.com",
}


def add_center(client, overrides=None):
    return client.post("/office/centers/add/", CENTER_DATA | (overrides or {}))


def test_operator_adds_a_center_with_its_first_staff_member(operator_client, mailoutbox):
    add_center(operator_client)

    assert Center.objects.get().staff_users.get().email == "reto@example.com"
    assert mailoutbox[0].to == ["reto@example.com"]


@pytest.mark.parametrize(
    ("name", "expected"),
    [("Höhenweg Ski", {"hohenweg-ski", "hohenweg-ski-2"}), ("雪森", {"center", "center-2"})],
)
def test_centers_with_one_name_get_distinct_tenant_ids(operator_client, name, expected):
    add_center(operator_client, {"name": name})
    add_center(operator_client, {"name": name, "staff-email": "second@example.com"})

    assert set(Center.objects.values_list("tenant_id", flat=True)) == expected


def test_used_staff_address_adds_no_center(operator_client, staff_user):
    response = add_center(operator_client, {"staff-email": staff_user.email.upper()})

    assert "already used for a staff sign-in" in response.text
    assert Center.objects.count() == 1


def test_failed_invitation_adds_no_center_and_keeps_the_input(operator_client, monkeypatch):
    monkeypatch.setattr("django.core.mail.EmailMessage.send", Mock(side_effect=OSError))

    response = add_center(operator_client)

    assert "couldn’t be e-mailed" in response.text
    assert 'value="Davos"' in response.text
    assert not Center.objects.exists()


def test_inviting_again_voids_the_earlier_link(client, operator_client, mailoutbox):
    add_center(operator_client)
    url = f"/office/centers/{Center.objects.get().pk}/invite/"

    operator_client.post(url, {"first_name": "Reto", "email": "corrected@example.com"})

    assert mailoutbox[1].to == ["corrected@example.com"]
    assert "This link has expired" in client.get(extract_link(mailoutbox[0])).text


def test_operator_cannot_invite_into_a_center_in_use(operator_client, office_client, center):
    data = {"first_name": "Operator", "email": "operator2@example.com"}

    assert operator_client.post(f"/office/centers/{center.pk}/invite/", data).status_code == 404


def test_staff_invite_a_colleague_to_their_own_center(office_client, center, mailoutbox):
    office_client.post("/office/staff/add/", {"first_name": "Jo", "email": "jo@example.com"})

    assert StaffUser.objects.get(email="jo@example.com").center == center
    assert center.name in mailoutbox[0].body


def test_staff_deactivate_a_colleague(office_client, center):
    colleague = StaffUserFactory(center=center)

    office_client.post(
        f"/office/staff/{colleague.pk}/", {"first_name": "Jo", "email": colleague.email}
    )

    assert not StaffUser.objects.get(pk=colleague.pk).is_active


def test_staff_cannot_deactivate_themselves(office_client, staff_user):
    office_client.post(
        f"/office/staff/{staff_user.pk}/", {"first_name": "Jo", "email": staff_user.email}
    )

    staff_user.refresh_from_db()
    assert (staff_user.first_name, staff_user.is_active) == ("Jo", True)


def test_staff_cannot_redirect_the_sign_in_of_a_colleague(office_client, center):
    colleague = StaffUserFactory(center=center)
    data = {"first_name": "Jo", "email": "mine@example.com", "is_active": "on"}

    office_client.post(f"/office/staff/{colleague.pk}/", data)

    assert StaffUser.objects.get(pk=colleague.pk).email == colleague.email
