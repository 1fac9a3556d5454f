<select class="chip" aria-label="{{ title|capfirst }}" x-on:change="location.search = $el.value" {% if not choices.0.selected %}data-selected{% endif %}>
  {% for choice in choices %}
    <option value="{{ choice.query_string }}" {% if choice.selected %}selected{% endif %}>{% if forloop.first %}Any {{ title }}{% else %}{{ choice.display }}{% endif %}</option>
  {% endfor %}
</select>
