{% load office %}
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
