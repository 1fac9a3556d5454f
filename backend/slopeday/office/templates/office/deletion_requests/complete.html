{% extends "office/form.html" %}
{% load office %}

{% block before_fields %}
  {% if booking_count %}
    <p class="notice tone-warning"><i class="icon" aria-hidden="true">event_busy</i>{{ booking_count|count_of:"upcoming lesson" }} will be cancelled.</p>
  {% endif %}
  {% if unsettled_invoice_count %}
    <p class="notice tone-warning"><i class="icon" aria-hidden="true">receipt_long</i>Money is still owed on {{ unsettled_invoice_count|count_of:"invoice" }}.</p>
  {% endif %}
  {% if unreturned_rental_count %}
    <p class="notice tone-warning"><i class="icon" aria-hidden="true">qr_code</i>They haven’t returned {{ unreturned_rental_count|count_of:"rental" }}.</p>
  {% endif %}
{% endblock %}
