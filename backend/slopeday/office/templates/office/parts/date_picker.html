{# Typing a date fires `change` after each digit, so the form waits for a pause and a valid year. #}
<form x-on:change.debounce.600ms="$el.checkValidity() && $el.submit()">
  {% for parameter, value in request.GET.items %}
    {% if parameter != name and parameter != "p" %}<input type="hidden" name="{{ parameter }}" value="{{ value }}">{% endif %}
  {% endfor %}
  <label class="chip date-chip">
    <span class="muted">{{ label }}</span>
    <input type="date" name="{{ name }}" value="{{ day|date:'Y-m-d' }}" min="2000-01-01" max="2099-12-31" autocomplete="off">
  </label>
</form>
