<div class="chips" role="group" aria-label="{{ title|capfirst }}">
  {% for choice in choices %}
    <a class="chip" href="{{ choice.query_string }}" {% if choice.selected %}aria-current="true"{% endif %}>{{ choice.display }}</a>
  {% endfor %}
</div>
