{% extends "unfold/layouts/skeleton.html" %}

{% block title %}{{ title }} · {{ site_title }}{% endblock %}

{% block base %}
  {# Unfold's change listener expects its own file widget. Ours use the input event. #}
  <div class="shell" x-on:change.capture="if ($event.target.type === 'file') $event.stopPropagation()">
    {% include "office/parts/sidebar.html" %}
    <main class="page {% block page_class %}{% endblock %}">
      <header class="page-header">
        {% if back_url %}
          <a class="icon-button" href="{{ back_url }}" aria-label="Back"><i class="icon" aria-hidden="true">chevron_left</i></a>
        {% endif %}
        <div class="page-heading">
          <h1>{{ title }} {% block title_badge %}{% endblock %}</h1>
          {% if subtitle %}<p class="muted">{{ subtitle }}</p>{% endif %}
        </div>
        <div class="button-row">
          {% block header_buttons %}
            {% for button in header_buttons %}
              <a class="button{% if button.is_primary %} button-primary{% endif %}" href="{{ button.url }}">
                <i class="icon" aria-hidden="true">{{ button.icon }}</i>{{ button.label }}
              </a>
            {% endfor %}
          {% endblock %}
        </div>
      </header>
      {% include "office/parts/messages.html" %}
      <p class="notice tone-warning" role="status" x-data="{ hasRequestFailed: false }" x-show="hasRequestFailed"
         x-on:htmx:after-request.window="hasRequestFailed = !$event.detail.successful">
        <i class="icon" aria-hidden="true">wifi_off</i>This page couldn’t update. Check your connection.
      </p>
      {% block content %}{% endblock %}
    </main>
  </div>
{% endblock %}
