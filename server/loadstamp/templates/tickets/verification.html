{% extends "tickets/base.html" %}
{% block title %}{{ text.page.ticket.format(number=facts.number) }}{% endblock %}
{% block content %}
{% import "tickets/parts.html" as parts with context %}
<header>{{ parts.render_heading() }}</header>
{{ parts.render_status() }}

<section class="card">
  {{ parts.render_load() }}
  {% if verification.is_corrected %}<p class="notice">{{ text.page.corrected }}</p>{% endif %}
  <dl>{{ parts.render_parties() }}</dl>
</section>

<section class="card">
  <h2>{{ text.page.haul }}</h2>
  <dl>{{ parts.render_haul() }}</dl>
</section>

{% if revisions %}
<section class="card">
  <h2>{{ text.page.signed_history }}</h2>
  <ol>
    {% for record, changes in revisions %}
    <li>
      <strong>{{ text.actions[record.action] }}</strong>
      <p class="secondary">{{ format_instant(record.signed_at) }}</p>
      {% for change in changes %}
      <p>
        {{ text.fields[change.field] }}:
        {% if change.before %}<del>{{ format_value(change.field, change.before) }}</del>{% endif %}
        {% if change.after %}<ins>{{ format_value(change.field, change.after) }}</ins>{% endif %}
      </p>
      {% endfor %}
    </li>
    {% endfor %}
  </ol>
</section>
{% endif %}

<footer>{{ text.page.time_zone.format(time_zone=time_zone_name) }} {{ text.page.proof }}</footer>
{% endblock %}
