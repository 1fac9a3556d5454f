{# A date input fires `change` while it is still being typed or browsed, so a button submits it. #}
<form class="chips" x-data="{ isChanged: false }" x-on:change="isChanged = true">
  {% for parameter, value in request.GET.items %}
    {% if parameter != name and parameter != "p" %}<input type="hidden" name="{{ parameter }}" value="{{ value }}">{% endif %}
  {% endfor %}
  <label class="chip date-chip">
    <span class="muted">{{ label }}</span>
    <input type="date" name="{{ name }}" value="{{ day|date:'Y-m-d' }}" min="2000-01-01" max="2099-12-31" autocomplete="off">
  </label>
  <button class="button button-primary" x-show="isChanged">Show</button>
</form>
