{% extends "tickets/base.html" %}
{% block title %}{{ text.page.ticket.format(number=facts.number) }}{% endblock %}
{% block style %}{% include "tickets/ticket.css" %}{% endblock %}
{# The PDF renderer supplies the fonts. #}
{% block fonts %}{% endblock %}
{% block content %}
{% import "tickets/parts.html" as parts with context %}
<header>
  {{ parts.render_heading() }}
  {{ parts.render_load() }}
</header>
<a class="qr-code" href="{{ verification_url }}">
  <img src="data:image/svg+xml;base64,{{ qr_code_base64 }}" alt="">
  {{ text.page.scan }}
</a>

<p class="badges">
  <span class="badge">{{ text.states[summary.state] }}</span>
  {% if summary.is_verified and verification.status == "valid" %}
  <span class="badge valid">{{ text.page.verified }}</span>
  {% endif %}
  {% for code in summary.flags | map(attribute="code") | unique %}
  <span class="badge flag">{{ text.flags[code] }}</span>
  {% endfor %}
</p>

<div class="columns">
  <dl>
    {{ parts.render_parties() }}
    {% if summary.driver_name %}{{ parts.render_row("driverId", summary.driver_name) }}{% endif %}
  </dl>
  <dl>{{ parts.render_haul() }}</dl>
</div>

{% if summary.dispute_note %}
<p class="notice">{{ text.page.dispute }}: {{ summary.dispute_note | truncate(240) }}</p>
{% endif %}
{% if verification.is_corrected %}<p class="notice">{{ text.page.corrected }}</p>{% endif %}
{{ parts.render_status() }}

<div class="photo"{% if photo_base64 %} style="background-image: url('data:image/jpeg;base64,{{ photo_base64 }}')"{% endif %}></div>

<footer>
  {{ text.page.time_zone.format(time_zone=time_zone_name) }} {{ text.page.proof }}<br>
  {{ verification_url }}
</footer>
{% endblock %}
