{% for link in sidebar_navigation %}
  <span id="count-{{ link.item.url_name }}" hx-swap-oob="innerHTML">{{ link.badge }}</span>
{% endfor %}
