{% extends "office/base.html" %}
{% load office office_lessons %}

{% block page_class %}page-narrow{% endblock %}
{% block title_badge %}{{ lesson_request|request_badge }}{% endblock %}

{% block content %}
  <ul class="card rows">
    <li>
      {% include "office/roster/student.html" with student=lesson_request.student %}
      <span class="row-subtitle">Sent {{ lesson_request.created_at|local_datetime }}</span>
    </li>
    <li>
      <span class="icon-tile tone-neutral"><i class="icon" aria-hidden="true">calendar_month</i></span>
      <span class="row-title">{{ lesson_request.get_discipline_display }}</span>
      <span class="chips">
        {% for day in preferred_dates %}<span class="badge {% if day < local_date %}tone-neutral{% else %}tone-primary{% endif %}">{{ day|date:"D j M" }}</span>{% endfor %}
      </span>
    </li>
    {% if lesson_request.note %}
      <li>
        <span class="icon-tile tone-neutral"><i class="icon" role="img" aria-label="Note">chat_bubble</i></span>
        <span class="row-text">{{ lesson_request.note|linebreaksbr }}</span>
      </li>
    {% endif %}
  </ul>
  {% if chosen_day and view.is_pending %}
    {% include "office/lesson_requests/suggestions.html" with heading=chosen_day|date:"l j F" lines=suggestions.chosen_day empty_message="No upcoming lessons on this day." %}
  {% elif view.is_pending %}
    {% include "office/lesson_requests/suggestions.html" with heading="Matching lessons" lines=suggestions.matches empty_message="No lesson matches. Choose another, or publish one." %}
    {% if suggestions.other_levels %}{% include "office/lesson_requests/suggestions.html" with heading="Same days, another level" lines=suggestions.other_levels %}{% endif %}
    {% if suggestions.other_days %}{% include "office/lesson_requests/suggestions.html" with heading="Same level, another day" lines=suggestions.other_days %}{% endif %}
  {% elif lesson_request.booking %}
    <section>
      <h2 class="section-label">Accepted into</h2>
      <ul class="card rows">
        <li><a class="row-text row-title" href="{{ lesson_request.booking|object_url }}">{{ lesson_request.booking.slot|slot_label }}</a>{{ lesson_request.booking|booking_badge }}</li>
      </ul>
    </section>
  {% elif lesson_request.decline_reason %}
    <section><h2 class="section-label">Your reason</h2><p class="card padded row-text">{{ lesson_request.decline_reason|linebreaksbr }}</p></section>
  {% endif %}
  {% if view.is_pending %}
    <div class="button-row">
      {% include "office/parts/date_picker.html" with label="All lessons on" name="date" day=chosen_day %}
      {% if chosen_day %}<a class="text-link" href="{{ request.path }}">Show matching lessons</a>{% endif %}
    </div>
  {% endif %}
  {% show_history lesson_request %}
{% endblock %}
