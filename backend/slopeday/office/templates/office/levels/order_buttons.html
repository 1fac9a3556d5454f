{% load office %}
<span class="order-buttons">
  <button class="icon-button" formaction="{{ level|object_url:'move' }}" name="direction" value="up" aria-label="Move {{ level }} up"><i class="icon" aria-hidden="true">arrow_upward</i></button>
  <button class="icon-button" formaction="{{ level|object_url:'move' }}" name="direction" value="down" aria-label="Move {{ level }} down"><i class="icon" aria-hidden="true">arrow_downward</i></button>
</span>
