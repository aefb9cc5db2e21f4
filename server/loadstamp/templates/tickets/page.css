body {
  min-height: 100vh;
  background: linear-gradient(#dae5f3, #eaecf8 55%, #f1e4e0);
  font-size: 0.9375rem;
}
main {
  display: grid;
  gap: 12px;
  max-width: 480px;
  margin: 0 auto;
  padding: 20px 16px 32px;
}
header {
  padding: 4px;
}
.card {
  padding: 16px;
  border-radius: 20px;
  background: #fff;
  box-shadow: 0 4px 16px rgb(20 20 31 / 6%);
}
.card dl,
.card .notice {
  margin-top: 12px;
}
.row:last-child {
  padding-bottom: 0;
}
ol {
  margin: 12px 0 0 5px;
  padding: 0;
  list-style: none;
}
li {
  position: relative;
  padding: 0 0 16px 20px;
  border-left: 2px solid #e0f2fe;
}
li:last-child {
  padding-bottom: 0;
  border-color: transparent;
}
li::before {
  content: '';
  position: absolute;
  top: 4px;
  left: -7px;
  width: 12px;
  height: 12px;
  border-radius: 50%;
  background: #0369a1;
}
del {
  margin-right: 0.4em;
  color: #565a6b;
}
ins {
  font-weight: 600;
  text-decoration: none;
}
footer {
  padding: 4px 8px;
}
