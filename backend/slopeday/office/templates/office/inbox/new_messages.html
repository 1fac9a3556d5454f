{% include "office/inbox/messages.html" %}
{% include "office/inbox/cursor.html" %}
