{% extends "office/base.html" %}
{% load office %}

{% block title_badge %}{{ card|rental_card_badge:local_date }}{% endblock %}

{% block content %}
  <div class="columns">
    <section>
      <h2 class="section-label">Rental card</h2>
      <dl class="card rows">
        <div><dt class="row-text muted">Student</dt><dd class="row-title">{{ card.student }}</dd></div>
        <div><dt class="row-text muted">Code</dt><dd class="row-title">{{ card.code }}</dd></div>
        <div><dt class="row-text muted">First day</dt><dd class="row-title">{{ card.valid_from|long_date }}</dd></div>
        <div><dt class="row-text muted">Last day</dt><dd class="row-title">{{ card.valid_to|long_date }}</dd></div>
        {% if card.returned_on %}
          <div><dt class="row-text muted">Returned</dt><dd class="row-title">{{ card.returned_on|long_date }}</dd></div>
        {% endif %}
      </dl>
    </section>
    <div class="stack">
      {% include "office/parts/family_link.html" with account=card.student.account %}
      {% show_history card %}
    </div>
  </div>
{% endblock %}
