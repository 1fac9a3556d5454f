{% extends "office/form.html" %}
{% load office %}

{% block before_fields %}
  {% if booking_count %}
    <p class="notice tone-warning"><i class="icon" aria-hidden="true">event_busy</i>{{ booking_count|count_of:"upcoming lesson" }} will be cancelled.</p>
  {% endif %}
  {% if due_cents %}
    <p class="notice tone-warning"><i class="icon" aria-hidden="true">receipt_long</i>They still owe you {{ due_cents|money:view.center.currency }}.</p>
  {% endif %}
  {% if refund_due_cents %}
    <p class="notice tone-warning"><i class="icon" aria-hidden="true">currency_exchange</i>You still owe them {{ refund_due_cents|money:view.center.currency }}.</p>
  {% endif %}
  {% if unreturned_rental_count %}
    <p class="notice tone-warning"><i class="icon" aria-hidden="true">qr_code</i>They haven’t returned {{ unreturned_rental_count|count_of:"rental" }}.</p>
  {% endif %}
{% endblock %}
