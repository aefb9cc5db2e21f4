@page {
  size: Letter;
  margin: 16mm 16mm 20mm;
  font: 8pt Poppins;
  color: #565a6b;
  @bottom-left {
    content: element(running-title);
  }
  @bottom-right {
    content: '{{ text.page }} ' counter(page) ' {{ text.of }} ' counter(pages);
  }
}
body {
  margin: 0;
  font: 8.5pt/1.4 Poppins;
  color: #14141f;
}
header,
footer,
.facts,
.subtotal,
.total {
  display: flex;
  justify-content: space-between;
  gap: 12pt;
}
header {
  margin-bottom: 18pt;
}
h1 {
  margin: 0;
  font-size: 20pt;
  font-weight: 600;
}
.running-title {
  position: running(running-title);
  white-space: nowrap;
  font-size: 8pt;
  color: #565a6b;
}
.brand {
  font-size: 12pt;
  font-weight: 600;
  white-space: nowrap;
}
.brand img {
  width: 26pt;
  margin-right: 3pt;
  vertical-align: middle;
}
.secondary,
dt {
  color: #565a6b;
}
.accent,
a {
  color: #0369a1;
  text-decoration: none;
}
.void {
  margin: 0 0 14pt;
  padding: 8pt 12pt;
  border-radius: 8pt;
  background: #fee2e2;
  color: #b91c1c;
  font-size: 10pt;
  font-weight: 600;
}
.facts {
  padding: 10pt 0;
  border-top: 0.75pt solid #dde0ea;
}
dl {
  width: 32%;
  margin: 0;
}
dd {
  margin: 0;
  font-size: 10pt;
}
.party {
  font-size: 13pt;
  font-weight: 600;
}
table {
  width: 100%;
  margin-top: 8pt;
  table-layout: fixed;
  border-spacing: 0;
}
th {
  padding: 6pt 5pt;
  background: #e0f2fe;
  font-weight: 600;
  text-align: left;
}
td {
  padding: 3pt 5pt;
  vertical-align: top;
}
tr {
  break-inside: avoid;
}
.truck-day {
  background: #f3f4f8;
  font-weight: 600;
  break-after: avoid;
}
dd,
.void,
.description {
  overflow-wrap: break-word;
}
.number {
  text-align: right;
  white-space: nowrap;
}
footer {
  padding-top: 10pt;
  border-top: 0.75pt solid #dde0ea;
  break-inside: avoid;
}
.notes {
  width: 42%;
  font-size: 8pt;
}
.totals {
  width: 52%;
}
.subtotal {
  padding: 0 5pt 4pt;
  white-space: nowrap;
}
.total {
  padding: 4pt 5pt;
  font-size: 13pt;
  font-weight: 600;
}
