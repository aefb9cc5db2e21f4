<!doctype html>
<html lang="{{ locale }}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>{% block title %}{% endblock %} · Loadstamp</title>
<link rel="icon" href="{{ encode_data_url('templates/logo.svg') }}">
<style>
{% include "tickets/base.css" %}
{% block style %}{% include "tickets/page.css" %}{% endblock %}
</style>
</head>
<body>
<main>
<div class="brand"><img src="{{ encode_data_url('templates/logo.svg') }}" alt="">Loadstamp</div>
{% block content %}{% endblock %}
</main>
{# Last, so that a phone with a weak signal shows the page before the fonts arrive. #}
{% block fonts %}<style>{% include "fonts.css" %}</style>{% endblock %}
</body>
</html>
