{% load office %}
<section>
  <div class="section-label">
    <h2>Punch cards</h2>
    {% if punch_cards %}<a class="text-link" href="{% url 'admin:billing_punchcard_changelist' %}?q={{ account.email|urlencode }}">See all</a>{% endif %}
    {% if students and account.status == "active" %}<a class="text-link" href="{% url 'admin:billing_punchcard_add' %}?account={{ account.pk }}">Issue a card</a>{% endif %}
  </div>
  <ul class="card rows">
    {% for card in punch_cards %}
      <li>
        <a class="row-text" href="{{ card|object_url }}">
          <span class="row-title">{{ card.name }}</span>
          <span class="row-subtitle">{{ card.student }} · {{ card.credits_left }} of {{ card.total }} left</span>
        </a>
        {{ card|punch_card_badge:local_date }}
      </li>
    {% empty %}
      <li class="muted">No punch cards.</li>
    {% endfor %}
  </ul>
</section>
