body,
h1,
h2,
p,
dl,
dd {
  margin: 0;
}
body {
  color: #14141f;
  font-family: Poppins, sans-serif;
  line-height: 1.4;
  overflow-wrap: anywhere;
}
h1,
h2,
strong,
dd,
.brand,
.quantity {
  font-weight: 600;
}
h1 {
  font-size: 1.85em;
}
h2,
.brand,
.material {
  font-size: 1.1em;
}
.brand img {
  width: 2em;
  margin-right: 0.5em;
  vertical-align: middle;
}
.secondary,
dt,
footer {
  color: #565a6b;
}
footer {
  font-size: 0.85em;
}
.quantity {
  font-size: 1.85em;
}
.row {
  display: flex;
  gap: 1em;
  padding: 0.65em 0;
  border-top: 1px solid #e4e6ee;
}
dt {
  flex: 0 0 41%;
}
dd {
  flex: 1;
  text-align: right;
}
.status {
  display: flex;
  gap: 0.8em;
  padding: 1em;
  border-radius: 1.3em;
  background: #fef3c7;
  color: #92400e;
}
.status svg {
  flex: none;
  width: 2.5em;
  height: 2.5em;
}
.status div {
  flex: 1;
}
.status.valid {
  background: #dcfce7;
  color: #15753a;
}
.status.altered {
  background: #fee2e2;
  color: #b91c1c;
}
.signed-value {
  color: #b91c1c;
  font-weight: 600;
}
.notice {
  padding: 0.6em 1em;
  border-radius: 1em;
  background: #e0f2fe;
  color: #0369a1;
}
