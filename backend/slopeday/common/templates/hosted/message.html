{% extends "hosted/base.html" %}
{% block title %}{{ title }}{% endblock %}
{% block content %}
  <h1>{{ title }}</h1>
  <p>{{ message }}</p>
{% endblock %}
