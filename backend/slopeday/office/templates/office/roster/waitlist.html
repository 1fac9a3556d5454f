<section>
  <h2 class="section-label">Waitlist</h2>
  <ol class="card rows slot-rows">
    {% for entry in waitlist %}
      <li>
        {% include "office/roster/student.html" with student=entry.student position=forloop.counter %}
        {% if entry.state == "Offered" %}
          <span class="badge tone-warning">Held until {{ entry.offer_expires_at|time:"H:i" }}</span>
          <a class="text-link" href="{% url 'admin:lessons_slot_book' slot.pk %}?student={{ entry.student_id }}" aria-label="Book {{ entry.student }}">Book…</a>
        {% endif %}
        <a class="text-link" href="{% url 'admin:waitlist_remove' entry.pk %}" aria-label="Remove {{ entry.student }} from the waitlist">Remove…</a>
      </li>
    {% endfor %}
  </ol>
</section>
