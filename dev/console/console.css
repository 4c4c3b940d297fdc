:root {
  color-scheme: light dark;
  font:
    14px/1.5 system-ui,
    sans-serif;
}
body {
  margin: 0;
  padding: 24px;
  background: light-dark(#f1f5f9, #020817);
  color: light-dark(#020817, #f8fafc);
}
main {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(340px, 100%), 1fr));
  align-items: start;
  gap: 16px;
}
h1 {
  margin: 0 0 16px;
  font-size: 24px;
}
h2 {
  margin: 0 0 8px;
  font-size: 16px;
}
h3 {
  margin: 0;
  font-size: 14px;
}
p {
  margin: 0;
}
section {
  padding: 16px;
  border: 1px solid light-dark(#e2e8f0, #1e293b);
  border-radius: 16px;
  background: light-dark(#ffffff, #0b1324);
  overflow-wrap: anywhere;
}
article {
  padding: 12px 0;
  border-top: 1px solid light-dark(#e2e8f0, #1e293b);
}
form {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin-top: 8px;
}
input,
select,
button {
  padding: 8px 12px;
  border: 1px solid light-dark(#cbd5e1, #334155);
  border-radius: 8px;
  font: inherit;
}
button {
  background: light-dark(#0f172a, #f8fafc);
  color: light-dark(#f8fafc, #0f172a);
  cursor: pointer;
}
a {
  color: light-dark(#1d4ed8, #60a5fa);
}
.muted {
  color: light-dark(#64748b, #94a3b8);
}
