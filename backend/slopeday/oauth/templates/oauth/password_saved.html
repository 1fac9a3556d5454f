{% extends "hosted/base.html" %}
{% block title %}Password saved{% endblock %}
{% block content %}
  <h1>Password saved</h1>
  <p>Open Slopeday on your phone, choose {{ center.name }} and sign in as <strong>{{ email }}</strong>.</p>
  <a class="button" href="app.slopeday://">Open Slopeday</a>
{% endblock %}
