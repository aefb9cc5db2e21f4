{% macro render_status() %}
{% set status = verification.status %}
{% set color = {"valid": "#15753a", "altered": "#b91c1c"}.get(status, "#92400e") %}
<section class="status {{ status }}">
  <svg viewBox="0 0 24 24" fill="none" stroke="{{ color }}" stroke-width="1.8" stroke-linecap="round" stroke-linejoin="round" aria-hidden="true">
    <path d="M12 2.5l8 3v6.5c0 4.7-3.3 7.9-8 9.5-4.7-1.6-8-4.8-8-9.5V5.5z"/>
    <path d="{{ 'M8.5 12l2.5 2.5 4.5-5' if status == 'valid' else 'M12 7.5v5M12 16v.1' }}"/>
  </svg>
  <div>
    <h2>{{ text.status_titles[status] }}</h2>
    <p>{{ text.status_bodies[status].format(signed_at=signed_at) }}</p>
    {% if verification.altered_fields %}
    <p>{{ text.page.changed.format(fields=altered_labels | unique | join(", ")) }}</p>
    {% endif %}
  </div>
</section>
{% endmacro %}

{% macro render_signed_value(field) %}
{% if field in verification.altered_fields %}
<div class="signed-value">
  {{ text.page.signed_value.format(value=format_value(field, verification.records[-1].facts[field])) }}
</div>
{% endif %}
{% endmacro %}

{% macro render_row(field, value) %}
<div class="row"><dt>{{ text.fields[field] }}</dt><dd>{{ value }}</dd></div>
{% endmacro %}

{% macro render_facts(fields) %}
{% for field in fields if facts[field] or field in verification.altered_fields %}
<div class="row">
  <dt>{{ text.fields[field] }}</dt>
  <dd>{{ format_value(field, facts[field]) }}{{ render_signed_value(field) }}</dd>
</div>
{% endfor %}
{% endmacro %}

{% macro render_heading() %}
<h1>{{ text.page.ticket.format(number=facts.number) }}</h1>
{{ render_signed_value("number") }}
<p class="secondary">
  {{ text.page.job.format(job_number=labels.job_number) }} · {{ format_value("workDate", facts.workDate) }}
</p>
{{ render_signed_value("workDate") }}
{% endmacro %}

{% macro render_load() %}
<p class="quantity">{{ format_value("quantity", facts.quantity) }} {{ format_value("unit", facts.unit) }}</p>
{{ render_signed_value("quantity") }}{{ render_signed_value("unit") }}
<p class="material">{{ facts.material }}</p>
{{ render_signed_value("material") }}
{% endmacro %}

{% macro render_parties() %}
{{ render_row("projectId", labels.project_name) }}
{{ render_row("contractor", labels.contractor_name) }}
{{ render_row("fleetCompanyId", labels.fleet_name) }}
{{ render_facts(["truckNumber", "scaleTicketNumber"]) }}
{% endmacro %}

{% macro render_haul() %}
{{ render_facts([
  "loadSiteName", "arrivedLoadAt", "loadedAt", "dumpSiteName", "arrivedDumpAt", "dumpedAt",
  "closedAt", "notDumpedReason",
]) }}
{% endmacro %}
