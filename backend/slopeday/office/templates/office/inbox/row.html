{% load office %}
<span class="thread-row{% if thread.staff_unread_count %} thread-unread{% endif %}">
  <span class="avatar {{ thread.staff_unread_count|yesno:'tone-primary,tone-neutral' }}" aria-hidden="true">{{ thread.account.name|first|upper }}</span>
  <span class="row-text">
    <span class="row-title">{{ thread.account.name }}</span>
    <span class="thread-preview">{% if thread.last_message.from_staff %}{{ thread.last_message.sender_name }}: {% endif %}{{ preview }}</span>
  </span>
  {% if thread.staff_unread_count %}<span class="count-badge">{{ thread.staff_unread_count }} new</span>{% endif %}
  <span class="row-subtitle">{{ thread.last_message_at|local_datetime }}</span>
</span>
