{% extends "office/base.html" %}
{% load admin_list office %}
{% load unfold_result_list from unfold_list %}

{% block extrahead %}
  {% if action_form %}<script src="{% url 'admin:jsi18n' %}"></script>{{ media }}{% endif %}
{% endblock %}

{% block content %}
  {% block before_list %}{% endblock %}
  {% if cl.search_fields or cl.has_filters %}
    <div class="list-toolbar">
      {% if cl.search_fields %}
        <form class="search-field" role="search">
          <i class="icon" aria-hidden="true">search</i>
          <input type="search" name="q" value="{{ cl.query }}" placeholder="{{ cl.search_help_text }}" aria-label="{{ cl.search_help_text }}">
          {% for name, value in cl.params.items %}
            {% if name != "q" %}<input type="hidden" name="{{ name }}" value="{{ value }}">{% endif %}
          {% endfor %}
        </form>
      {% endif %}
      {% for spec in cl.filter_specs %}{% admin_list_filter cl spec %}{% endfor %}
    </div>
  {% endif %}
  <div class="stack" id="results">
    {% if cl.result_count %}
      <form id="changelist-form" class="result-list-wrapper" method="post" x-data="{ changeListWidth: 0 }" x-resize="changeListWidth = $width">
        {% csrf_token %}
        <div class="card result-card">{% unfold_result_list cl %}</div>
        {% if action_form %}<div class="selection-bar">{% admin_actions %}</div>{% endif %}
      </form>
      <nav class="pagination" aria-label="Pages">
        {% if cl.paginator.is_count_exact %}
          <span class="muted">{{ cl.result_count|count_of:"result" }}{% if cl.multi_page %} · page {{ cl.page_num }} of {{ cl.paginator.num_pages }}{% endif %}</span>
        {% else %}
          <span class="muted">More than {{ cl.paginator.count_limit|count_of:"result" }} · page {{ cl.page_num }}</span>
        {% endif %}
        {% if cl.multi_page and cl.page_num > 1 %}<a class="button" href="{% querystring p=cl.page_num|add:-1 %}">Previous</a>{% endif %}
        {% if cl.multi_page and cl.page_num < cl.paginator.num_pages %}<a class="button" href="{% querystring p=cl.page_num|add:1 %}">Next</a>{% endif %}
      </nav>
    {% elif cl.params %}
      {% include "office/parts/empty_state.html" with heading="Nothing matches" message="Try other words or another filter." link_url=request.path link_label="Clear search and filters" %}
    {% else %}
      {% include "office/parts/empty_state.html" with heading=cl.model_admin.empty_title message=cl.model_admin.empty_message %}
    {% endif %}
  </div>
{% endblock %}
