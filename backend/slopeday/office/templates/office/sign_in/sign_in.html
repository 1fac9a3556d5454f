{% extends "office/sign_in/base.html" %}

{% block heading %}
  <h1>Sign in</h1>
  <p class="muted">For ski center staff. Families sign in from the app.</p>
{% endblock %}

{% block buttons %}
  <button class="button button-primary">Sign in</button>
  <a class="text-link" href="{% url 'admin:password_reset' %}">Forgot your password?</a>
{% endblock %}
