{% extends "office/form.html" %}

{% block after_fields %}
  <section>
    <h2 class="section-label">First staff member</h2>
    <div class="card padded field-grid">
      {% for field in view.staff_form %}{% include "office/parts/field.html" %}{% endfor %}
    </div>
  </section>
{% endblock %}
