{% extends "office/preview.html" %}
{% load office %}

{% block before_fields %}
  <div class="gradient-card">
    <p class="section-label">{{ slot_count|count_of:"lesson" }} · {{ booking_count|count_of:"booking" }}</p>
    <p><span class="figure">{{ families|length }}</span> famil{{ families|pluralize:"y,ies" }} affected</p>
    <p>{% if not total_charge %}Nothing to refund{% elif form.cleaned_data.refund %}Charges of {{ total_charge }} are reversed{% else %}No refund of the {{ total_charge }} charged{% endif %}</p>
  </div>
  {% if families %}
    <p class="notice tone-info">
      <i class="icon" aria-hidden="true">notifications</i>Each family gets one notification and one e-mail with your reason: “{{ form.cleaned_data.reason }}”
    </p>
  {% endif %}
  {% if has_invoiced_booking and form.cleaned_data.refund %}
    <p class="notice tone-info">
      <i class="icon" aria-hidden="true">currency_exchange</i>Invoices get a credit note. Pay back only what then appears under Refunds due.
    </p>
  {% endif %}
  <p class="notice tone-warning">
    <i class="icon" aria-hidden="true">warning</i>This can’t be undone.
    {% if kept_booking_count %}{{ kept_booking_count|count_of:"booking" }} with recorded attendance will be kept and not refunded.{% endif %}
  </p>
  {% if families %}
    <section>
      <h2 class="section-label">Who is affected</h2>
      <ul class="card rows slot-rows">
        {% for family in families %}
          <li>
            <span class="row-text">
              <span class="row-title">{{ family.account }}</span>
              {% for booking in family.bookings %}
                <span class="row-subtitle">{{ booking.student }} · {{ booking.slot }} · {{ booking.slot.start|local_datetime }}</span>
              {% endfor %}
            </span>
            {% if form.cleaned_data.refund and family.total_charge %}<span class="badge tone-success">{{ family.total_charge }} back</span>{% endif %}
            {% if family.account.phone %}<a class="text-link" href="tel:{{ family.account.phone|cut:' ' }}">{{ family.account.phone }}</a>{% endif %}
          </li>
        {% endfor %}
      </ul>
    </section>
  {% endif %}
{% endblock %}

{% block confirm_button %}
  {% if slot_count %}<button class="button button-danger" name="step" value="confirm">Cancel {{ slot_count|count_of:"lesson" }}</button>{% endif %}
{% endblock %}
