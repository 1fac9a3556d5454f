{% extends "hosted/base.html" %}
{% block title %}Sign in{% endblock %}
{% block content %}
  <h1>Sign in</h1>
  <form method="post">
    {% include "hosted/form_fields.html" %}
    <button class="button">Sign in</button>
  </form>
{% endblock %}
{% block links %}
  <a class="link" href="{% url 'reset-password' center.tenant_id %}{% querystring %}">Forgot your password?</a>
  <p class="hint">No account yet? Ask the center for an invitation: <a href="mailto:{{ center.email }}">{{ center.email }}</a></p>
{% endblock %}
