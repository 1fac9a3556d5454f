{% if entries %}
  <section>
    <h2 class="section-label">History</h2>
    <ul class="card rows">
      {% for entry in entries %}
        <li>
          <span class="row-text">{{ entry.text }}<span class="row-subtitle">{{ entry.staff_user }} · {{ entry.created_at|date:"j M Y, H:i" }}</span></span>
        </li>
      {% endfor %}
    </ul>
  </section>
{% endif %}
