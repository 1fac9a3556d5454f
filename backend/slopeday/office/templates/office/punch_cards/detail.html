{% extends "office/base.html" %}
{% load office %}

{% block title_badge %}{{ card|punch_card_badge:local_date }}{% endblock %}

{% block content %}
  <div class="columns">
    <div class="stack">
      <div class="gradient-card">
        <p class="section-label">{{ card.name }} · {{ card.student }}</p>
        <p><span class="figure">{{ card.credits_left }}</span> of {{ card.total|count_of:"credit" }} left</p>
        <p>{% if card.expires_on %}Last valid day {{ card.expires_on|long_date }}{% else %}Never expires{% endif %}</p>
      </div>
      <section>
        <h2 class="section-label">Credits</h2>
        <ul class="card rows">
          {% for transaction in transactions %}
            <li>
              <span class="row-text">
                <span class="row-title">{{ transaction.description }}</span>
                <span class="row-subtitle">{{ transaction.get_kind_display }} · {{ transaction.created_at|local_datetime }}</span>
              </span>
              <span class="row-title">{{ transaction.credits_delta|stringformat:"+d" }}</span>
            </li>
          {% empty %}
            <li class="muted">No credits used yet.</li>
          {% endfor %}
        </ul>
      </section>
    </div>
    <div class="stack">
      {% include "office/parts/family_link.html" with account=card.student.account %}
      {% show_history card %}
    </div>
  </div>
{% endblock %}
