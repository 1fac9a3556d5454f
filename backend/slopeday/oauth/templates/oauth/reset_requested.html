{% extends "hosted/base.html" %}
{% block title %}Check your e-mail{% endblock %}
{% block content %}
  <h1>Check your e-mail</h1>
  <p>If <strong>{{ email }}</strong> has an account here, a link is on its way. Look in your spam folder too.</p>
  <p>We send at most three links an hour.</p>
{% endblock %}
{% block links %}{% include "oauth/sign_in_link.html" %}{% endblock %}
