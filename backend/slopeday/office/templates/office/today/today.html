{% extends "office/base.html" %}
{% load office office_lessons office_setup %}

{% block header_buttons %}
  {% if view.day != local_date %}<a class="button" href="{{ request.path }}">Today</a>{% endif %}
  <a class="icon-button" href="{{ previous_url }}" aria-label="Previous day"><i class="icon" aria-hidden="true">chevron_left</i></a>
  {% include "office/parts/date_picker.html" with label="Day" name="date" day=view.day %}
  <a class="icon-button" href="{{ next_url }}" aria-label="Next day"><i class="icon" aria-hidden="true">chevron_right</i></a>
{% endblock %}

{% block content %}
  {# Refreshes the header too, which changes at midnight, but never while a control has the focus. #}
  <div hidden hx-get="{{ request.get_full_path }}" hx-select="main" hx-target="main" hx-swap="outerHTML"
       hx-trigger="every 60s [!document.hidden && !document.querySelector('main :focus')]"></div>
  {% show_setup_checklist view.center %}
  <nav class="work-queues" aria-label="Waiting for you">
    {% for queue in work_queues %}
      <a class="card" href="{{ queue.url }}">
        <span class="icon-tile {{ queue.row_count|yesno:'tone-primary,tone-neutral' }}"><i class="icon" aria-hidden="true">{{ queue.icon }}</i></span>
        <span class="queue-count {{ queue.row_count|yesno:',muted' }}">{{ queue.row_count }}</span>
        <span class="row-subtitle">{{ queue.label }}</span>
      </a>
    {% endfor %}
  </nav>
  {% if active_slot_count %}
    <div class="gradient-card">
      <p><span class="figure">{{ booked_seat_count }}</span> of {{ seat_count|count_of:"place" }} booked</p>
      <p>{{ active_slot_count|count_of:"lesson" }} · {{ instructor_count|count_of:"instructor" }}</p>
    </div>
  {% endif %}
  {% if slots %}
    <section>
      <div class="section-label">
        <h2>Lessons</h2>
        <a class="text-link" href="{{ publish_url }}">Add a lesson</a>
        {% if active_slot_count %}<a class="text-link" href="{{ cancel_url }}">Cancel this day…</a>{% endif %}
      </div>
      <ul class="card rows slot-rows">
        {% for slot in slots %}
          <li>
            {% include "office/slots/time_range.html" %}
            <a class="row-text" href="{{ slot|object_url }}">
              <span class="row-title">{{ slot.title }}</span>
              <span class="row-subtitle">{{ slot|slot_summary }} · {{ slot.cancel_reason|default:slot.meeting_point }}</span>
            </a>
            {% include "office/slots/occupancy.html" %}
            <span class="slot-status">
              {% if slot.is_attendance_missing %}<span class="badge tone-primary">Take attendance</span>{% else %}{{ slot|slot_badge }}{% endif %}
            </span>
          </li>
        {% endfor %}
      </ul>
    </section>
  {% else %}
    {% include "office/parts/empty_state.html" with heading="No lessons on this day" message="Lessons that you publish appear here and in the app." link_url=publish_url link_label="Publish lessons" %}
  {% endif %}
{% endblock %}
