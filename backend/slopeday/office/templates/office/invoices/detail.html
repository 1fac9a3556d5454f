{% extends "office/base.html" %}
{% load office %}

{% block title_badge %}{{ invoice|invoice_badge:local_date }}{% endblock %}

{% block content %}
  <div class="columns">
    <div class="stack">
      <div class="card padded">
        {% if invoice.refund_due_cents %}
          <p class="section-label">To pay back</p>
          <p class="figure">{{ invoice.refund_due_cents|money:invoice.currency }}</p>
        {% else %}
          <p class="section-label">Left to pay</p>
          <p class="figure">{{ invoice.due_cents|money:invoice.currency }}</p>
          <progress value="{{ invoice.paid_cents }}" max="{{ invoice.paid_cents|add:invoice.due_cents }}" aria-label="Paid so far"></progress>
        {% endif %}
        <p class="muted">{{ invoice.paid_cents|money:invoice.currency }} paid{% if invoice.due_cents %} · due {{ invoice.due_on|long_date }}{% endif %}</p>
      </div>
      <section>
        <h2 class="section-label">Issued {{ invoice.issued_on|long_date }}</h2>
        <ul class="card rows">
          {% for line in invoice.lines.all %}
            <li>
              <span class="row-text"><span class="row-title">{{ line.text }}</span><span class="row-subtitle">{{ line.detail }}</span></span>
              {% if line.credit_note_id %}<span class="badge tone-neutral">Credited</span>{% endif %}
              <span class="row-title">{{ line.amount_cents|money:invoice.currency }}</span>
            </li>
          {% endfor %}
          <li>
            <span class="row-text">Total{% if tax_cents %}<span class="row-subtitle">Includes {{ tax_cents|money:invoice.currency }} tax</span>{% endif %}</span>
            <span class="row-title">{{ invoice.amount_cents|money:invoice.currency }}</span>
          </li>
          {% for note in invoice.credit_notes.all %}
            <li>
              <span class="row-text">Credit note {{ note.number }}<span class="row-subtitle">{{ note.issued_on|long_date }}{% if note.reason %} · {{ note.reason }}{% endif %}</span></span>
              <span class="row-title">−{{ note.amount_cents|money:invoice.currency }}</span>
            </li>
          {% endfor %}
        </ul>
      </section>
      <section>
        <div class="section-label">
          <h2>Payments and refunds</h2>
          {% if invoice.payments.all %}<a class="text-link" href="{{ invoice|object_url:'remove-payment' }}">Fix a mistake</a>{% endif %}
        </div>
        <ul class="card rows">
          {% for payment in invoice.payments.all %}
            <li>
              <span class="icon-tile {{ payment.is_refund|yesno:'tone-info,tone-success' }}"><i class="icon" aria-hidden="true">{{ payment.is_refund|yesno:"undo,check" }}</i></span>
              <span class="row-text">
                <span class="row-title">{{ payment.is_refund|yesno:"Refund,Payment" }}</span>
                <span class="row-subtitle">{{ payment.get_method_display }} · {{ payment.paid_on|long_date }}</span>
              </span>
              <span class="row-title">{{ payment.amount_cents|money:invoice.currency }}</span>
            </li>
          {% empty %}
            <li class="muted">Nothing paid yet.</li>
          {% endfor %}
        </ul>
      </section>
    </div>
    <div class="stack">
      {% if invoice.account.deletion_request.state != "Done" %}
        {% include "office/parts/family_link.html" with account=invoice.account %}
      {% endif %}
      {% show_history invoice %}
    </div>
  </div>
{% endblock %}
