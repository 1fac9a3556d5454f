{% extends "office/sign_in/base.html" %}

{% block heading %}
  {% if validlink %}
    <h1>Choose a password</h1>
    <p class="muted">You’ll sign in as {{ form.user.email }}.</p>
  {% else %}
    <h1>This link has expired</h1>
    <p class="muted">It was already used, or is too old.</p>
  {% endif %}
{% endblock %}

{% block buttons %}
  {% if validlink %}
    <button class="button button-primary">Save and sign in</button>
  {% else %}
    <a class="button button-primary" href="{% url 'admin:password_reset' %}">Get a new link</a>
  {% endif %}
{% endblock %}
