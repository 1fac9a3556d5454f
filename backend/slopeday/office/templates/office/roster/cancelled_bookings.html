{% load office %}
<section>
  <h2 class="section-label">Cancelled bookings</h2>
  <ul class="card rows slot-rows">
    {% for booking in cancelled_bookings %}
      <li id="booking-{{ booking.pk }}">
        <a class="row-text" href="{{ booking.student.account|object_url }}">
          <span class="row-title">{{ booking.student }} · {{ booking.student.account }}</span>
          <span class="row-subtitle">
            By {% if booking.cancelled_by == "account" %}the family{% else %}the center{% endif %}, {{ booking.cancelled_at|local_datetime }}{% if booking.cancel_reason %} · {{ booking.cancel_reason }}{% endif %}
          </span>
        </a>
        {% if booking.charged_credits or booking.charged_cents %}<span class="badge tone-neutral">{{ booking.is_refunded|yesno:"Refunded,No refund" }}</span>{% endif %}
      </li>
    {% endfor %}
  </ul>
</section>
