{% extends "office/form.html" %}
{% load office_lessons %}

{% block before_fields %}
  {% if view.clashing_bookings %}
    <section>
      <h2 class="section-label">Clashes</h2>
      <ul class="card rows">
        {% for booking in view.clashing_bookings %}
          <li>
            <span class="icon-tile tone-danger"><i class="icon" aria-hidden="true">event_busy</i></span>
            <span class="row-text"><span class="row-title">{{ booking.student }}</span><span class="row-subtitle">{{ booking.slot|slot_label }}</span></span>
          </li>
        {% endfor %}
      </ul>
    </section>
  {% endif %}
{% endblock %}
