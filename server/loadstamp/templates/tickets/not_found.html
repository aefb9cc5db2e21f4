{% extends "tickets/base.html" %}
{% block title %}{{ text.page.not_found_title }}{% endblock %}
{% block content %}
<section class="card">
  <h1>{{ text.page.not_found_title }}</h1>
  <p class="secondary">{{ text.page.not_found_body }}</p>
</section>
{% endblock %}
