{% extends "hosted/base.html" %}
{% block title %}Choose a password{% endblock %}
{% block content %}
  <h1>Choose a password</h1>
  <p>For <strong>{{ email }}</strong></p>
  <form method="post">
    {# Lets a password manager store the password under the right address. #}
    <input hidden autocomplete="username" value="{{ email }}">
    {% include "hosted/form_fields.html" %}
    <button class="button">Save password</button>
  </form>
{% endblock %}
