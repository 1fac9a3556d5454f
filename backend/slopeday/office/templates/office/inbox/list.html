{% extends "office/list.html" %}
{% load static %}

{% block extrastyle %}<link rel="stylesheet" href="{% static 'office/inbox.css' %}">{% endblock %}

{% block before_list %}
  {# Replacing the list would take the focus from a keyboard user, so polling waits for them. #}
  <div hidden hx-get="{{ request.get_full_path }}" hx-select="#results" hx-target="#results" hx-swap="outerHTML"
       hx-trigger="every 4s [!document.hidden && !document.activeElement.closest('#results')]"
       hx-select-oob="#count-messaging_thread_changelist"></div>
{% endblock %}
