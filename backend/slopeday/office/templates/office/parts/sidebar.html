{% load static %}
<aside class="sidebar">
  <a class="brand" href="{% url 'admin:index' %}" aria-label="Start page">
    <img src="{% static 'office/mark.svg' %}" alt="" width="40" height="40">
    <span>
      <span class="row-title">{{ user.center|default:"Slopeday" }}</span>
      <span class="row-subtitle">{{ user.is_operator|yesno:"Operator,Slopeday back office" }}</span>
    </span>
  </a>
  <nav aria-label="Sections" {% if user.center %}hx-get="{% url 'admin:sidebar_counts' %}" hx-trigger="every 20s [!document.hidden], counts-changed from:body" hx-swap="none"{% endif %}>
    {% for link in sidebar_navigation %}
      {% ifchanged link.item.group %}
        {% if link.item.group.label %}<p class="section-label">{{ link.item.group.label }}</p>{% endif %}
      {% endifchanged %}
      <a class="sidebar-link" href="{{ link.item.url }}" {% if link.is_current %}aria-current="page" x-on:load.window="$el.scrollIntoView({ block: 'nearest' })"{% endif %}>
        <i class="icon" aria-hidden="true">{{ link.item.icon }}</i>{{ link.item.title }}
        <span class="count-badge" id="count-{{ link.item.url_name }}">{{ link.badge }}</span>
      </a>
    {% endfor %}
  </nav>
  <button class="user-button" type="button" popovertarget="user-menu" aria-label="Your menu">
    <span class="avatar tone-primary">{{ user.first_name|first|upper }}</span>
    <span><span class="row-title">{{ user }}</span><span class="row-subtitle">{{ user.email }}</span></span>
  </button>
  <div class="card user-menu" id="user-menu" popover>
    <div class="chips" role="group" aria-label="Appearance">
      <button class="chip" type="button" x-on:click="switchTheme('light')" x-bind:aria-pressed="adminTheme === 'light'">Light</button>
      <button class="chip" type="button" x-on:click="switchTheme('dark')" x-bind:aria-pressed="adminTheme === 'dark'">Dark</button>
      <button class="chip" type="button" x-on:click="switchTheme('auto')" x-bind:aria-pressed="adminTheme === 'auto'">System</button>
    </div>
    <a class="menu-item" href="{% url 'admin:password_change' %}"><i class="icon" aria-hidden="true">key</i>Change password</a>
    <form method="post" action="{% url 'admin:logout' %}">
      {% csrf_token %}
      <button class="menu-item"><i class="icon" aria-hidden="true">logout</i>Sign out</button>
    </form>
  </div>
</aside>
