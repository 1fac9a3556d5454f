{% extends "office/form.html" %}
{% load office office_lessons %}

{% block before_fields %}
  {% with booking=view.object %}
    <ul class="card rows">
      <li>{% include "office/roster/student.html" with student=booking.student %}{{ booking|booking_badge }}</li>
      <li>
        <span class="icon-tile tone-primary"><i class="icon" aria-hidden="true">{{ booking.punch_card|yesno:"confirmation_number,receipt_long" }}</i></span>
        <span class="row-text row-title">
          {% if booking.punch_card %}Charged to {{ booking.punch_card }}{% elif booking.invoice_line %}On invoice {{ booking.invoice_line.invoice }}{% else %}Nothing was charged{% endif %}
        </span>
        <span class="row-title">{{ booking.charge|charge:view.center.currency }}</span>
      </li>
    </ul>
  {% endwith %}
  {% if is_late %}
    <p class="notice tone-warning"><i class="icon" aria-hidden="true">schedule</i>Free cancellation ended {{ cancel_deadline|local_datetime }}. A refund is your choice.</p>
  {% endif %}
{% endblock %}
