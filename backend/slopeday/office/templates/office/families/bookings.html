{% load office %}
<section>
  <h2 class="section-label">{{ heading }}</h2>
  <ul class="card rows">
    {% for booking in bookings %}
      <li>
        {% url "admin:lessons_slot_change" booking.slot_id as slot_url %}
        <a class="row-text" href="{{ slot_url }}">
          <span class="row-title">{{ booking.slot.title }}</span>
          <span class="row-subtitle">{{ booking.student }} · {{ booking.slot.start|local_datetime }}</span>
        </a>
        <span class="badge {% if booking.state == 'NoShow' %}tone-warning{% else %}tone-success{% endif %}">{{ booking.get_state_display }}</span>
      </li>
    {% empty %}
      <li class="muted">Nothing booked.</li>
    {% endfor %}
  </ul>
</section>
