{% load office office_lessons %}
<section>
  <h2 class="section-label">Roster · {{ slot.booked }} of {{ slot.capacity }}</h2>
  <ul class="card rows slot-rows">
    {% for booking in bookings %}
      <li id="booking-{{ booking.pk }}">
        {% include "office/roster/student.html" with student=booking.student %}
        <span class="badge tone-neutral">{{ booking.charge|charge:view.center.currency }}</span>
        <a class="text-link" href="{{ booking|object_url:'cancel' }}" aria-label="Cancel {{ booking.student }}’s booking">Cancel…</a>
      </li>
    {% endfor %}
    <li class="muted">{{ bookings|yesno:"Attendance and evaluations open when the lesson starts.,Nobody is booked." }}</li>
  </ul>
</section>
