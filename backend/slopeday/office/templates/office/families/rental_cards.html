{% load office %}
<section>
  <div class="section-label">
    <h2>Rental cards</h2>
    {% if rental_cards %}<a class="text-link" href="{% url 'admin:rentals_rentalcard_changelist' %}?q={{ account.email|urlencode }}">See all</a>{% endif %}
    {% if students and account.status == "active" %}<a class="text-link" href="{% url 'admin:rentals_rentalcard_add' %}?account={{ account.pk }}">Issue a card</a>{% endif %}
  </div>
  <ul class="card rows">
    {% for card in rental_cards %}
      <li>
        <a class="row-text" href="{{ card|object_url }}">
          <span class="row-title">{{ card.item }}</span>
          <span class="row-subtitle">{{ card.student }} · until {{ card.valid_to|long_date }}</span>
        </a>
        {{ card|rental_card_badge:local_date }}
      </li>
    {% empty %}
      <li class="muted">No rental cards.</li>
    {% endfor %}
  </ul>
</section>
