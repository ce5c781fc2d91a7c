body {
  margin: 0;
  background: #f3f3f6;
  color: #171c30;
  font:
    15px/1.45 system-ui,
    sans-serif;
}
header {
  padding: 28px max(16px, calc(50% - 584px));
  background: #213ea7;
  color: #fff;
}
header p {
  margin: 0;
  color: #cbd5fa;
  font-weight: 600;
}
main {
  max-width: 1168px;
  margin: 0 auto;
  padding: 4px 16px 32px;
}
section {
  margin: 16px 0;
  padding: 18px 20px;
  border: 1px solid #e2e6ef;
  border-radius: 18px;
  background: #fff;
  break-inside: avoid;
}
h1 {
  margin: 0;
  font-size: 30px;
}
h2 {
  display: flex;
  gap: 12px;
  align-items: start;
  justify-content: space-between;
  margin: 0 0 10px;
  font-size: 18px;
}
p,
dt,
th,
small,
figcaption {
  color: #555e74;
}
dt,
table,
small,
figcaption,
.badge,
.files,
.pending {
  font-size: 13px;
}
a {
  color: #213ea7;
  font-weight: 600;
}
nav {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
nav a {
  padding: 10px 14px;
  border-radius: 12px;
  background: #eaeeff;
  text-decoration: none;
}
nav small {
  display: block;
  font-weight: 400;
}
dl {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(200px, 1fr));
  gap: 8px 12px;
  margin: 0;
}
dd {
  margin: 0;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
table {
  width: 100%;
  border-collapse: collapse;
}
th,
td {
  padding: 6px 12px 6px 0;
  border-bottom: 1px solid #e2e6ef;
  text-align: left;
  vertical-align: top;
  white-space: pre-wrap;
}
figure {
  margin: 14px 0 0;
}
figure svg,
figure img,
.pending {
  display: block;
  box-sizing: border-box;
  height: 110px;
  border: 1px solid #e2e6ef;
  border-radius: 12px;
}
.wide {
  grid-column: 1 / -1;
}
.table {
  margin-top: 12px;
  overflow-x: auto;
}
.figures {
  display: flex;
  flex-wrap: wrap;
  gap: 0 12px;
}
.files {
  margin: 12px 0 0;
}
.pending {
  width: 160px;
  padding: 12px;
}
.badge {
  padding: 3px 10px;
  border-radius: 999px;
  background: #eaecf2;
  color: #555e74;
  white-space: nowrap;
}
.success {
  background: #e7f4ea;
  color: #176040;
}
.warning,
.pending {
  background: #fdf3e0;
  color: #725000;
}
.danger {
  background: #fbe9eb;
  color: #a22532;
}
@media print {
  body,
  header {
    background: none;
  }
  header,
  header p {
    color: inherit;
  }
}
