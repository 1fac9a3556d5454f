{% if done_count < steps|length %}
  <section>
    <h2 class="section-label">Get started · {{ done_count }} of {{ steps|length }} done</h2>
    <ol class="card rows">
      {% for step in steps %}
        <li>
          {% if step.is_done %}
            <span class="avatar tone-success"><i class="icon" role="img" aria-label="Done">check</i></span>
          {% else %}
            <span class="avatar tone-primary">{{ forloop.counter }}</span>
          {% endif %}
          <a class="row-text {{ step.is_done|yesno:'muted,row-title' }}" href="{{ step.url }}">{{ step.title }}</a>
          <i class="icon muted" aria-hidden="true">chevron_right</i>
        </li>
      {% endfor %}
    </ol>
  </section>
{% endif %}
