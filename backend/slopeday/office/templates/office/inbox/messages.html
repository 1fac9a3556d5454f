{% load office %}
{% for message in page %}
  <li class="message{% if message.from_staff %} message-reply{% endif %}">
    <div class="bubble">
      {% if message.attachment %}
        {% url "admin:attachment" message.attachment_id as file_url %}
        {% if message.attachment.kind == "video" %}
          <video src="{{ file_url }}" controls playsinline preload="metadata"></video>
        {% else %}
          <a href="{{ file_url }}" target="_blank"><img src="{{ file_url }}" alt="Photo" width="{{ message.attachment.width }}" height="{{ message.attachment.height }}" loading="lazy"></a>
        {% endif %}
      {% endif %}
      {% if message.text %}<p>{{ message.text }}</p>{% endif %}
    </div>
    <span class="row-subtitle">
      {% if message.from_staff %}
        {{ message.sender_name }} · {{ message.sent_at|local_datetime }} ·
        <span x-text="readSequence >= {{ message.sequence }} ? 'Read' : 'Sent'"></span>
      {% else %}
        {{ message.sent_at|local_datetime }}
      {% endif %}
    </span>
  </li>
{% endfor %}
