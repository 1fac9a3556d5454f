{% extends "office/form.html" %}

{% block before_fields %}
  {% if not form.level.field.queryset.exists %}
    <p class="notice tone-warning">
      <i class="icon" aria-hidden="true">warning</i>A lesson needs a level.
      <a class="text-link" href="{% url 'admin:centers_level_add' %}">Add a level</a>
    </p>
  {% endif %}
  {% if not form.instructor.field.queryset.exists %}
    <p class="notice tone-warning">
      <i class="icon" aria-hidden="true">warning</i>A lesson needs an instructor.
      <a class="text-link" href="{% url 'admin:lessons_instructor_add' %}">Add an instructor</a>
    </p>
  {% endif %}
{% endblock %}
