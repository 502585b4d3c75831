* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--page);
  color: var(--text);
  font:
    500 16px/1.4 Nunito,
    sans-serif;
  overflow-wrap: anywhere;
}
h1,
h2,
h3,
strong,
dd,
a {
  font-weight: 800;
}
h1 {
  font-size: 26px;
}
h2 {
  display: flex;
  align-items: center;
  gap: 10px;
  font-size: 21px;
}
h3 {
  font-size: 16px;
}
a {
  padding-block: 11px;
  color: var(--accent);
}
code {
  font-size: 16px;
  user-select: all;
}
header,
main {
  padding: 20px max(16px, 50% - 600px);
}
header,
nav,
.heading-row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
header {
  background: var(--primary);
  color: var(--card);
}
nav a {
  padding-inline: 18px;
  border-radius: 12px;
  background: var(--card);
  color: var(--primary);
  text-decoration: none;
}
main {
  display: grid;
  align-items: start;
  gap: 16px;
}
@media (min-width: 900px) {
  main {
    grid-template-columns: 360px 1fr;
  }
}
.column {
  display: grid;
  gap: 16px;
}
.card {
  display: grid;
  gap: 12px;
  padding: 20px;
  border-radius: 16px;
  background: var(--card);
  box-shadow: 0 2px 12px rgb(34 27 46 / 7%);
}
.muted {
  display: block;
  color: var(--text-muted);
  font-size: 14px;
}
.swatch {
  width: 20px;
  height: 20px;
  border-radius: 6px;
}
.pill {
  padding: 2px 10px;
  border-radius: 99px;
  background: var(--accent-tint);
  color: var(--accent);
  font-size: 14px;
}
dl,
.tiles {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(200px, 1fr));
  gap: 12px;
  padding: 0;
}
.tile {
  display: grid;
  justify-items: center;
  padding: 14px 12px 4px;
  border: 1px solid var(--border);
  border-radius: 12px;
}
.qr {
  width: 168px;
  height: 168px;
}
details {
  border-top: 1px solid var(--border);
}
summary {
  padding-block: 10px;
  cursor: pointer;
}
.mail-text {
  margin-bottom: 12px;
  padding: 12px;
  border-radius: 12px;
  background: var(--page);
  font-size: 14px;
  white-space: pre-wrap;
}
.passes {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(240px, 1fr));
  align-items: start;
  gap: 16px 12px;
  padding: 0;
}
.pass-tile,
.pass {
  display: grid;
  gap: 6px;
  font-size: 14px;
}
.pass {
  padding: 14px;
  border-radius: 16px;
}
.pass h3 {
  display: flex;
  align-items: center;
  gap: 8px;
}
.pass h3 img {
  height: 32px;
}
.pass dl {
  display: flex;
  flex-wrap: wrap;
  gap: 6px 16px;
}
.strip {
  width: 100%;
}
.notice {
  padding: 6px 12px;
  border-radius: 12px;
  background: var(--accent-tint);
}
