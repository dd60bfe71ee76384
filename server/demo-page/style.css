* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: #fff;
  color: #000;
  font:
    16px/1.4 Inter,
    system-ui,
    sans-serif;
}
main {
  display: grid;
  gap: 28px;
  max-width: 760px;
  margin: auto;
  padding: 20px;
}
main.narrow {
  max-width: 480px;
}
h1 {
  margin: 0 0 12px;
  font-size: 26px;
}
h2 {
  margin: 0 0 10px;
  font-size: 18px;
}
p {
  margin: 0;
}
.hero {
  padding: 20px;
  border-radius: 16px;
  background: #000;
  color: #fff;
}
.label,
label {
  color: #666;
  font-size: 12px;
  font-weight: 600;
  text-transform: uppercase;
}
.hero .label,
.hero label {
  color: #a0b0b9;
}
.figure {
  color: #32bcad;
  font-size: 22px;
  font-weight: 700;
}
form {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 10px;
  margin-top: 12px;
}
label {
  display: grid;
  flex: 1 1 220px;
  gap: 4px;
}
input,
select,
button {
  min-width: 0;
  min-height: 44px;
  padding: 0 14px;
  font-family: inherit;
  font-size: 16px;
}
input,
select {
  border: 1px solid #d0d8dc;
  border-radius: 12px;
  background: #f0f4f8;
  color: #000;
}
button {
  border: 0;
  border-radius: 14px;
  background: #000;
  color: #fff;
  font-weight: 600;
  cursor: pointer;
}
button:active {
  opacity: 0.7;
}
.hero button {
  background: #262626;
}
ul {
  display: grid;
  gap: 10px;
  max-height: 380px;
  margin: 12px 0 0;
  padding: 0;
  overflow-y: auto;
}
li {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: start;
  gap: 2px 10px;
  padding: 14px;
  border: 1px solid #d0d8dc;
  border-radius: 12px;
  background: #f0f4f8;
  overflow-wrap: anywhere;
}
li.empty {
  border-style: dashed;
  background: none;
  color: #666;
}
small {
  grid-column: 1 / -1;
  color: #666;
}
.accepted,
.refused,
#problem {
  padding: 4px 10px;
  border-radius: 8px;
  font-size: 13px;
  font-weight: 600;
}
.accepted {
  background: #e8f8ee;
  color: #154a22;
}
.refused,
#problem {
  background: #ffebee;
  color: #c62828;
}
