from django import template

from slopeday.office.sections.lesson_requests.display import render_request_badge
from slopeday.office.sections.roster.display import format_charge, render_booking_badge
from slopeday.office.sections.slots import display

register = template.Library()

register.filter("booking_badge", render_booking_badge)
register.filter("charge", format_charge)
register.filter("request_badge", render_request_badge)
register.filter("slot_badge", display.render_slot_badge)
register.filter("slot_label", display.format_slot_label)
register.filter("slot_price", display.format_slot_price)
register.filter("slot_summary", display.format_slot_summary)
register.filter("slot_time", display.format_slot_time)
