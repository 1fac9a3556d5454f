{% load office %}
<span class="avatar tone-info" aria-hidden="true">{% firstof position student.first_name|first|upper %}</span>
<a class="student-link" href="{{ student.account|object_url }}">
  <span class="row-title">{{ student }} <span class="row-subtitle">{{ student.level }}{% if student.birth_year %} · born {{ student.birth_year }}{% endif %}</span></span>
  <span class="row-subtitle">{{ student.account }}{% if student.account.phone %} · <span>{{ student.account.phone }}</span>{% endif %}</span>
</a>
