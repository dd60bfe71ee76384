@font-face {
  font-family: Inter;
  font-display: swap;
  src: url('fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 600 700;
  font-display: swap;
  src: url('fonts/Inter-SemiBold.ttf');
}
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
  grid-template-columns: minmax(0, 1fr);
  gap: 24px;
  max-width: 1160px;
  margin: auto;
  padding: 20px;
}
main.narrow {
  max-width: 480px;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(300px, 100%), 1fr));
  gap: 28px;
}
.controls {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  justify-content: space-between;
  column-gap: 28px;
}
.hint {
  color: #666;
  font-size: 14px;
}
section .hint {
  margin-bottom: 12px;
}
h1 {
  margin: 0 0 4px;
  font-size: 26px;
}
h2 {
  margin: 0 0 2px;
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
#skip button {
  flex: auto;
  padding: 0 10px;
}
#check-in {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
}
.whole {
  grid-column: 1 / -1;
}
.code {
  font-weight: 600;
  letter-spacing: 0.2em;
  text-transform: uppercase;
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
button.secondary {
  border: 1px solid #d0d8dc;
  background: #fff;
  color: #000;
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
  max-height: 420px;
  margin: 12px 0 0;
  padding: 0;
  overflow-y: auto;
}
ul:empty,
small:empty {
  display: none;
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
[role='alert'] {
  padding: 4px 10px;
  border-radius: 8px;
  font-size: 13px;
  font-weight: 600;
}
[role='alert'] {
  margin-top: 12px;
  padding: 10px 14px;
}
.accepted {
  background: #e8f8ee;
  color: #154a22;
}
.refused,
[role='alert'] {
  background: #ffebee;
  color: #c62828;
}
