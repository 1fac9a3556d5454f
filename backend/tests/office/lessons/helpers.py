from slopeday.bookings.models import Evaluation
from slopeday.office.base.links import get_object_url
from tests.helpers import count_queries


def count_page_queries(client, url):
    return count_queries(lambda: client.get(url))


def build_form_data(form):
    """Return what a browser submits for a form that nobody has changed."""
    data = {}
    for field in form:
        data[field.html_name] = "" if field.value() is None else field.value()
        if field.field.show_hidden_initial:
            data[field.html_initial_name] = data[field.html_name]
    return data


def get_evaluation(booking):
    return Evaluation.objects.get(booking=booking)


class RosterPage:
    """The roster as one staff user loaded it. It goes stale when another page saves."""

    def __init__(self, client, slot):
        self.client = client
        self.url = get_object_url(slot)
        self.response = client.get(self.url)

    def save_rows(self, changes_by_booking):
        data = {}
        for form in self.response.context["forms"]:
            changes = changes_by_booking.get(form.booking, {})
            data |= build_form_data(form)
            data |= {
                field.html_name: changes[field.label] for field in form if field.label in changes
            }
        self.response = self.client.post(self.url, data, follow=True)
        return self.response

    def save_row(self, booking, changes):
        """`changes` maps a field's label to its new value."""
        return self.save_rows({booking: changes})
