{% if page.0.sequence > 1 %}
  <li class="earlier-messages">
    <button class="button" type="button" hx-target="closest li" hx-swap="outerHTML"
            hx-get="{% url 'admin:messaging_thread_earlier-messages' account.pk %}?sequence={{ page.0.sequence }}">Show earlier messages</button>
  </li>
{% endif %}
{% include "office/inbox/messages.html" %}
