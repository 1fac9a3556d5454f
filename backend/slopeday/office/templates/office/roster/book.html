{% extends "office/roster/quote_form.html" %}

{% block extrahead %}{{ view.student_form.media }}{% endblock %}

{% block content %}
  <form class="card padded">{% include "office/parts/field.html" with field=view.student_form.student %}</form>
  {% if line %}{{ block.super }}{% else %}<p class="muted">You see the charge before anything is booked.</p>{% endif %}
{% endblock %}
