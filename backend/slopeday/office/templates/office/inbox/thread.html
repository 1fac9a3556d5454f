{% extends "office/base.html" %}
{% load static %}

{% block extrastyle %}<link rel="stylesheet" href="{% static 'office/inbox.css' %}">{% endblock %}
{% block page_class %}page-narrow thread-page{% endblock %}

{% block content %}
  <div class="card conversation" tabindex="0" role="log" aria-label="Messages" x-data="{ readSequence: 0 }">
    <ol data-empty-text="No messages yet. Write the first one.">
      {% include "office/inbox/earlier_messages.html" %}
      {% include "office/inbox/cursor.html" %}
    </ol>
  </div>
  <form hidden hx-post="{% url 'admin:messaging_thread_new-messages' account.pk %}" hx-include="#cursor input"
        hx-target="#cursor" hx-swap="outerHTML" hx-sync="this:drop"
        hx-trigger="load[!document.hidden], every 2s [!document.hidden]"
        x-on:htmx:after-request.once="$dispatch('counts-changed')">{% csrf_token %}</form>
  {% for errors in form.errors.values %}
    {% for error in errors %}{% include "office/parts/error.html" %}{% endfor %}
  {% endfor %}
  {% if not is_chat_enabled and not form.is_bound %}
    <p class="notice tone-warning">Messages are switched off in your center settings.</p>
  {% else %}
    {% if account.status != "active" %}<p class="notice tone-warning">This family can’t open the app until you reactivate it.</p>{% endif %}
    {% include "office/inbox/composer.html" %}
  {% endif %}
{% endblock %}
