{% load static %}
<div class="card empty-state">
  <img src="{% static 'office/mountains.svg' %}" alt="" width="200" height="100">
  <h2>{{ heading }}</h2>
  <p class="muted">{{ message }}</p>
  {% if link_url %}<a class="button" href="{{ link_url }}">{{ link_label }}</a>{% endif %}
</div>
