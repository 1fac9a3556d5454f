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
<section>
  <div class="section-label">
    <h2>Invoices</h2>
    {% if invoices %}<a class="text-link" href="{% url 'admin:billing_invoice_changelist' %}?q={{ account.email|urlencode }}">See all</a>{% endif %}
    {% if account.status == "active" %}<a class="text-link" href="{% url 'admin:billing_invoice_add' %}?account={{ account.pk }}">Issue an invoice</a>{% endif %}
  </div>
  <ul class="card rows">
    {% for invoice in invoices %}
      <li>
        <a class="row-text" href="{{ invoice|object_url }}">
          <span class="row-title">{{ invoice.number }}</span>
          <span class="row-subtitle">{{ invoice.issued_on|long_date }}</span>
        </a>
        {{ invoice|invoice_badge:local_date }}
        <span class="row-title">{{ invoice.amount_cents|money:invoice.currency }}</span>
      </li>
    {% empty %}
      <li class="muted">No invoices.</li>
    {% endfor %}
  </ul>
</section>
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
