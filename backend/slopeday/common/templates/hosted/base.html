{% load static %}<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>{% block title %}{% endblock %} · {{ center.name|default:"Slopeday" }}</title>
    <link rel="icon" href="{{ logo_path|default:'data:,' }}">
    <link rel="stylesheet" href="{% static 'fonts/dm-sans.css' %}">
    <link rel="stylesheet" href="{% static 'hosted/hosted.css' %}">
  </head>
  <body{% if center %} style="--brand: {{ center.brand_color }}; --on-brand: {{ brand_text_color }}"{% endif %}>
    <header>
      <svg viewBox="0 0 390 150" preserveAspectRatio="xMidYMax meet" aria-hidden="true">
        <path d="M-70 150 70 58l52 42L262 14l92 88 40-26 90 74z" opacity=".16"/>
        <path d="m262 14-38 23.400 27-3 10 15 9-17 21 9.400z" opacity=".7"/>
        <path d="m20 150 110-62 74 44 122-66 124 84z" opacity=".16"/>
      </svg>
    </header>
    <main>
      {% if logo_path %}
        <img class="logo" src="{{ logo_path }}" alt="">
      {% else %}
        <div class="logo" aria-hidden="true">{{ center.name|default:"Slopeday"|first }}</div>
      {% endif %}
      <p class="center-name">{{ center.name|default:"Slopeday" }}</p>
      <section class="card">{% block content %}{% endblock %}</section>
      {% block links %}{% endblock %}
    </main>
  </body>
</html>
