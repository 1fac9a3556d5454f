{% load office office_lessons %}
<section>
  <h2 class="section-label">{{ heading }}</h2>
  <ul class="card rows slot-rows">
    {% for line in lines %}
      <li>
        {% include "office/slots/date_tile.html" with day=line.slot.start %}
        {% include "office/slots/time_range.html" with slot=line.slot %}
        <a class="row-text" href="{{ lesson_request|object_url:'accept' }}?slot={{ line.slot.pk }}">
          <span class="row-title">{{ line.slot }}</span>
          <span class="row-subtitle">{{ line.slot|slot_summary }}</span>
          {% if line.refusal and line.refusal != "slot_full" %}<span class="field-error">{{ line.refusal.label }}</span>{% endif %}
        </a>
        <span class="slot-offer">
          {% if line.charge %}<span class="row-title">{{ line.charge|charge:view.center.currency }}</span>{% endif %}
          {{ line.slot|slot_badge }}
        </span>
        <span class="row-action" aria-hidden="true">{{ line.refusal|yesno:"Review…,Accept…" }}</span>
      </li>
    {% empty %}
      <li class="muted">{{ empty_message }}</li>
    {% endfor %}
  </ul>
</section>
