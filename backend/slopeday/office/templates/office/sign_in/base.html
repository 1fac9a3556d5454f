{% extends "unfold/layouts/skeleton.html" %}
{% load static %}

{% block title %}{{ site_title }}{% endblock %}
{% block extrastyle %}<link rel="stylesheet" href="{% static 'office/sign-in.css' %}">{% endblock %}

{% block base %}
  <main class="card sign-in">
    <header>
      <img src="{% static 'office/mark.svg' %}" alt="" width="48" height="48">
      <p><strong>Slopeday</strong>Back office</p>
    </header>
    <form class="stack padded" method="post">
      {% csrf_token %}
      <div>{% block heading %}{% endblock %}</div>
      {% include "office/parts/messages.html" %}
      {% for error in form.non_field_errors %}{% include "office/parts/error.html" %}{% endfor %}
      {% for field in form %}{% include "office/parts/field.html" %}{% endfor %}
      {% block buttons %}{% endblock %}
    </form>
  </main>
{% endblock %}
