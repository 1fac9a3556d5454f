{# Only a visit that started on the sign-in page carries the app's authorization request. #}
{% if request.GET.code_challenge %}
  <a class="link" href="{% url 'authorize' center.tenant_id %}{% querystring %}">Back to sign-in</a>
{% endif %}
