:root {
  color-scheme: dark;
  font:
    15px/1.5 system-ui,
    sans-serif;
}
body {
  max-width: 1040px;
  margin: 0 auto;
  padding: 0 20px 40px;
  background: #0f172a;
  color: #fff;
  overflow-wrap: anywhere;
}
nav {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 24px;
  padding: 16px 0;
  border-bottom: 1px solid #334155;
}
nav a:last-child {
  margin-left: auto;
}
main {
  display: grid;
  gap: 16px;
  grid-template-columns: minmax(0, 1fr);
}
h1,
h2,
p,
dl,
dd {
  margin: 0;
}
h1 {
  margin-top: 24px;
  font-size: 24px;
}
h2 {
  font-size: 17px;
}
a {
  color: #38bdf8;
}
section {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 16px 20px;
  overflow-x: auto;
  border: 1px solid #334155;
  border-radius: 12px;
  background: #1e293b;
}
table {
  border-collapse: collapse;
  overflow-wrap: normal;
}
th,
td {
  padding: 8px 16px 8px 0;
  text-align: left;
}
td {
  border-top: 1px solid #334155;
}
dl {
  display: grid;
  grid-template-columns: max-content 1fr;
  gap: 6px 20px;
}
form {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 8px;
}
label {
  display: grid;
  flex: 1 1 auto;
  gap: 2px;
}
th,
dt,
label,
small,
.hint {
  color: #94a3b8;
  font-weight: normal;
}
input,
select,
button {
  box-sizing: border-box;
  height: 38px;
  padding: 0 12px;
  border: 1px solid #64748b;
  border-radius: 8px;
  background: #0f172a;
  color: #fff;
  font: inherit;
}
button {
  border: 0;
  background: #0ea5e9;
  color: #0f172a;
  font-weight: 600;
  cursor: pointer;
}
button:hover {
  background: #38bdf8;
}
img {
  height: 160px;
  margin-right: 8px;
  border-radius: 8px;
}
code {
  color: #fff;
  font-size: 22px;
  font-weight: 700;
  letter-spacing: 3px;
  user-select: all;
}
.columns {
  display: grid;
  gap: 16px;
  grid-template-columns: repeat(auto-fit, minmax(min(400px, 100%), 1fr));
}
.message {
  white-space: pre-wrap;
}
.error {
  color: #f87171;
}
.badge {
  padding: 2px 10px;
  border-radius: 6px;
  background: #0ea5e926;
  color: #38bdf8;
  font-size: 13px;
  white-space: nowrap;
}
.badge:is(.online, .completed, .approved, .paid, .resolved) {
  background: #10b98126;
  color: #34d399;
}
.badge:is(.busy, .pending, .locked) {
  background: #f59e0b26;
  color: #fbbf24;
}
.badge:is(.offline, .cancelled, .expired, .rejected, .closed) {
  background: #94a3b826;
  color: #cbd5e1;
}
.truncated {
  display: block;
  max-width: 340px;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}
