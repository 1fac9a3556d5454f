{% load office office_lessons %}
<section>
  <div class="section-label">
    <h2>{{ heading }}</h2>
    <a class="text-link" href="{% url 'admin:bookings_booking_changelist' %}?q={{ account.email|urlencode }}">See all</a>
  </div>
  <ul class="card rows">
    {% for booking in bookings %}
      <li>
        <a class="row-text" href="{{ booking|object_url }}">
          <span class="row-title">{{ booking.slot.title }}</span>
          <span class="row-subtitle">{{ booking.student }} · {{ booking.slot.start|local_datetime }}</span>
        </a>
        {{ booking|booking_badge }}
      </li>
    {% empty %}
      <li class="muted">Nothing booked.</li>
    {% endfor %}
  </ul>
</section>
