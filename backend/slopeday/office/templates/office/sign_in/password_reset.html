{% extends "office/sign_in/base.html" %}

{% block heading %}
  <h1>Reset your password</h1>
  <p class="muted">We’ll e-mail you a link to choose a new one.</p>
{% endblock %}

{% block buttons %}
  <button class="button button-primary">Send link</button>
  <a class="text-link" href="{% url 'admin:login' %}">Back to sign in</a>
{% endblock %}
