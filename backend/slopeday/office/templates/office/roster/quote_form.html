{% extends "office/form.html" %}
{% load office office_lessons %}

{% block fields %}
  <input type="hidden" name="credits" value="{{ line.charge.credits }}">
  <input type="hidden" name="amount_cents" value="{{ line.charge.amount_cents }}">
  <ul class="card rows">
    <li>{% include "office/roster/student.html" with student=line.student %}</li>
    <li>
      <span class="icon-tile tone-neutral"><i class="icon" aria-hidden="true">calendar_month</i></span>
      <span class="row-text">
        <span class="row-title">{{ line.slot }}</span>
        {{ line.slot|slot_time }}
        <span class="row-subtitle">{{ line.slot|slot_summary }} · {{ line.slot.meeting_point }}</span>
      </span>
      {{ line.slot|slot_badge }}
    </li>
    {% if line.charge %}
      <li>
        <span class="icon-tile tone-primary"><i class="icon" aria-hidden="true">{{ line.punch_card|yesno:"confirmation_number,receipt_long" }}</i></span>
        <span class="row-text">
          {% if line.punch_card %}
            <span class="row-title">{{ line.punch_card }}</span>
            <span class="row-subtitle">{{ line.credits_before|count_of:"credit" }} now, {{ line.credits_after }} after this booking</span>
          {% elif line.charge.amount_cents %}
            <span class="row-title">Invoice to {{ line.student.account }}</span>
            {% if line.slot.price_credits %}<span class="row-subtitle">No punch card has {{ line.slot.price_credits|count_of:"credit" }} left</span>{% endif %}
          {% else %}
            <span class="row-title">Nothing to pay</span>
          {% endif %}
        </span>
        <span class="row-title">{{ line.charge|charge:view.center.currency }}</span>
      </li>
    {% endif %}
  </ul>
  {% if line.refusal %}
    {% if not form.errors %}{% include "office/parts/error.html" with error=line.refusal.label|add:"." %}{% endif %}
  {% else %}
    {% if line.has_level_mismatch %}
      <p class="notice tone-warning"><i class="icon" aria-hidden="true">warning</i>This lesson is for {{ line.slot.level }}. {{ line.student }} is at {{ line.student.level }}.</p>
    {% endif %}
    <p class="muted">
      The family is notified, and
      {% if line.has_cancel_deadline_passed %}can no longer cancel in the app.{% else %}can cancel in the app until {{ line.cancel_deadline|local_datetime }}.{% endif %}
    </p>
  {% endif %}
{% endblock %}

{% block buttons %}
  {% if not line.refusal %}
    <button class="button button-primary">{{ view.submit_label }} · {{ line.charge|charge:view.center.currency }}</button>
  {% elif line.refusal == "insufficient_credits" %}
    <a class="button button-primary" href="{% url 'admin:billing_punchcard_add' %}?account={{ line.student.account_id }}">Issue a punch card</a>
  {% elif line.refusal == "slot_full" %}
    <a class="button button-primary" href="{{ line.slot|object_url:'edit' }}">Add a place</a>
  {% endif %}
{% endblock %}
