<!doctype html>
<html lang="{{ locale }}">
<head>
<meta charset="utf-8">
<title>{{ text.invoice }} {{ invoice.number }}</title>
<style>
{% include "invoices/invoice.css" %}
</style>
</head>
<body>
<div class="running-title">{{ text.invoice }} {{ invoice.number }}{% if voided_on %} · {{ text.void }}{% endif %}</div>

<header>
  <div>
    <h1>{{ text.invoice }} {{ invoice.number }}</h1>
    <div class="secondary">{{ text.issued }} {{ issued_on }}</div>
  </div>
  <div class="brand"><img src="{{ encode_data_url('templates/logo.svg') }}" alt=""> Loadstamp</div>
</header>

{% if voided_on %}
<p class="void">{{ text.voided_on.format(date=voided_on, reason=invoice.void_reason) }}</p>
{% endif %}

<section class="facts">
  <dl><dt>{{ text.pay_to }}</dt><dd class="party">{{ invoice.fleet_name }}</dd></dl>
  <dl><dt>{{ text.bill_to }}</dt><dd class="party">{{ invoice.contractor_name }}</dd></dl>
  <dl><dt>{{ text.total }}</dt><dd class="party accent">{{ format_cents(invoice.total_cents) }}</dd></dl>
</section>
<section class="facts">
  <dl><dt>{{ text.project }}</dt><dd>{{ invoice.project_name }}</dd></dl>
  <dl><dt>{{ text.job_number }}</dt><dd>{{ invoice.job_number }}</dd></dl>
  <dl><dt>{{ text.period }}</dt><dd>{{ period }}</dd></dl>
</section>

{# Rendering time grows with the number of cells, so each truck-day shares one heading. #}
<table>
  <thead>
    <tr>
      <th style="width: 11%">{{ text.ticket }}</th>
      <th>{{ text.description }}</th>
      <th class="number" style="width: 26%">{{ text.quantity }} × {{ text.rate | lower }}</th>
      <th class="number" style="width: 15%">{{ text.amount }}</th>
    </tr>
  </thead>
  <tbody>
    {% for line, verification_url in lines %}
    {% if loop.changed(line.work_date, line.truck_number) %}
    <tr class="truck-day">
      <td colspan="4">{{ format_date(line.work_date) }} · {{ text.truck }} {{ line.truck_number }}</td>
    </tr>
    {% endif %}
    <tr>
      <td>{% if verification_url %}<a href="{{ verification_url }}">#{{ "%04d" % line.ticket_number }}</a>{% endif %}</td>
      <td class="description">{{ describe_line(line, locale) }}</td>
      <td class="number">{{ format_billed_quantity(line.basis, [line], locale) }} × {{ format_cents(line.unit_cents) }}</td>
      <td class="number">{{ format_cents(line.amount_cents) }}</td>
    </tr>
    {% endfor %}
  </tbody>
</table>

<footer>
  <div class="notes secondary">
    {{ text.verification }} {{ text.time_zone.format(time_zone=invoice.time_zone) }}
    {{ text.rounding }} {% if has_hourly_lines %}{{ text.hourly }}{% endif %}
  </div>
  <div class="totals">
    {% for price, price_lines in lines_by_price.items() %}
    <div class="subtotal">
      <span>{{ format_billed_quantity(price.basis, price_lines, locale) }} × {{ text[price.basis].format(amount=format_cents(price.unit_cents)) }}</span>
      <span>{{ format_cents(price_lines | sum(attribute="amount_cents")) }}</span>
    </div>
    {% endfor %}
    <div class="total">
      <span>{{ text.total }} ({{ invoice.currency }})</span>
      <span>{{ format_cents(invoice.total_cents) }}</span>
    </div>
  </div>
</footer>
</body>
</html>
