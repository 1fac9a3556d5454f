{% extends "hosted/base.html" %}
{% block title %}This link has expired{% endblock %}
{% block content %}
  <h1>This link has expired</h1>
  <p>A link works once, for 3 days.</p>
  <a class="button" href="{% url 'reset-password' center.tenant_id %}">Get a new link</a>
{% endblock %}
