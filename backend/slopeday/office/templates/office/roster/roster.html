{% extends "office/base.html" %}
{% load office office_lessons %}

{% block title_badge %}{{ slot|slot_badge }}{% endblock %}

{% block content %}
  {% if unsaved_students %}
    <p class="notice tone-danger" role="alert">
      <i class="icon" aria-hidden="true">error</i>Not saved yet: {{ unsaved_students|join:", " }}. See the note below the name. Everyone else is saved.
    </p>
  {% endif %}
  {% if slot.cancelled_at %}
    <p class="notice tone-danger">
      <i class="icon" aria-hidden="true">event_busy</i>Cancelled {{ slot.is_cancelled_with_refund|yesno:"with,without" }} a refund: {{ slot.cancel_reason }}
    </p>
  {% endif %}
  {% for other_slot in instructor_clashes %}
    <a class="notice tone-warning" href="{{ other_slot|object_url }}">
      <i class="icon" aria-hidden="true">warning</i>{{ slot.instructor.first_name }} also teaches {{ other_slot|slot_label }}
    </a>
  {% endfor %}
  <div class="columns roster-columns">
    <div class="stack">
      <div class="gradient-card">
        <p class="section-label">{{ slot.start|date:"l j F Y" }}</p>
        <p class="figure">{{ slot.start|time:"H:i" }} – {{ slot.end|time:"H:i" }}</p>
        <p>{{ slot.meeting_point }} · with {{ slot.instructor }}</p>
      </div>
      {% if forms %}{% include "office/roster/entry_forms.html" %}{% elif not slot.cancelled_at %}{% include "office/roster/bookings.html" %}{% endif %}
      {% if waitlist and not view.has_started %}{% include "office/roster/waitlist.html" %}{% endif %}
      {% if cancelled_bookings %}{% include "office/roster/cancelled_bookings.html" %}{% endif %}
    </div>
    <div class="stack">
      <section>
        <h2 class="section-label">About this lesson</h2>
        <ul class="card rows">
          <li><span class="row-text"><span class="row-subtitle">Price</span>{{ slot|slot_price:view.center.currency }}</span></li>
          {% if slot.description %}<li><span class="row-text"><span class="row-subtitle">Description</span>{{ slot.description|linebreaksbr }}</span></li>{% endif %}
          {% if slot.notes %}<li><span class="row-text"><span class="row-subtitle">Notes</span>{{ slot.notes|linebreaksbr }}</span></li>{% endif %}
        </ul>
      </section>
      <div class="button-row">
        <a class="button" href="{{ slot|object_url:'copy' }}"><i class="icon" aria-hidden="true">content_copy</i>Copy to other days</a>
        {% if not slot.cancelled_at %}<a class="button" href="{{ cancel_url }}"><i class="icon" aria-hidden="true">event_busy</i>Cancel this lesson…</a>{% endif %}
      </div>
      {% show_history slot %}
    </div>
  </div>
{% endblock %}
