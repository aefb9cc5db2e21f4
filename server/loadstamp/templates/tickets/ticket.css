@page {
  size: Letter;
  margin: 16mm;
}
body {
  font-size: 9.5pt;
  /* With `anywhere`, WeasyPrint measures each letter, which takes seconds. */
  overflow-wrap: break-word;
}
/* The height of the page's content area. The photo takes whatever the text leaves. */
main {
  position: relative;
  display: flex;
  flex-direction: column;
  gap: 10pt;
  height: 246mm;
}
.columns,
.notice {
  box-sizing: border-box;
  width: 100%;
}
header {
  width: 135mm;
}
.quantity {
  margin-top: 8pt;
  color: #0369a1;
  font-size: 26pt;
}
.qr-code {
  position: absolute;
  top: 0;
  right: 0;
  width: 38mm;
  color: #565a6b;
  font-size: 8pt;
  text-align: center;
  text-decoration: none;
}
.qr-code img {
  display: block;
  width: 38mm;
  margin-bottom: 8pt;
}
.badge {
  display: inline-block;
  margin: 0 3pt 3pt 0;
  padding: 2pt 9pt;
  border-radius: 10pt;
  background: #eceef2;
  color: #5b6472;
  font-weight: 600;
}
.badge.valid {
  background: #dcfce7;
  color: #15753a;
}
.badge.flag {
  background: #fef3c7;
  color: #92400e;
}
/* Floats, because WeasyPrint lays out each level of nested flex boxes several times. */
.columns,
.row {
  display: flow-root;
}
.columns dl {
  float: left;
  width: 87mm;
}
.columns dl + dl {
  float: right;
}
.row {
  padding: 4pt 0;
}
dt {
  float: left;
  width: 36%;
}
dd {
  float: right;
  width: 60%;
}
.photo {
  flex: 1;
  background: center / contain no-repeat;
}
