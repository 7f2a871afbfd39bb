:root {
  color-scheme: light dark;
  accent-color: #006783;
}
body {
  margin: 0;
  font:
    14px/1.4 system-ui,
    sans-serif;
  background: light-dark(#e6edf0, #0f1213);
}
main {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 20px;
  padding: 20px;
}
iframe {
  width: 390px;
  height: clamp(640px, 100vh - 60px, 844px);
  border: 10px solid #2a3135;
  border-radius: 28px;
}
.column {
  display: grid;
  gap: 10px;
  width: 340px;
  box-sizing: border-box;
}
section {
  padding: 12px 16px;
  border-radius: 8px;
  background: light-dark(#fbfcfe, #1d2225);
}
h2 {
  margin: 0 0 6px;
  font-size: 15px;
  color: light-dark(#006783, #7dd3f5);
}
label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 28px;
}
input:not([type='checkbox']),
select,
output {
  width: 145px;
  box-sizing: border-box;
  font: inherit;
}
input:invalid {
  outline: 2px solid #e0322a;
}
output {
  text-align: right;
}
.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}
button {
  flex-grow: 1;
  padding: 8px 12px;
  border: 0;
  border-radius: 6px;
  font: inherit;
  color: #fff;
  background: #006783;
  cursor: pointer;
}
summary {
  cursor: pointer;
}
pre {
  margin: 6px 0;
  font-size: 12px;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

@media (width < 480px) {
  main {
    padding: 0;
  }
  iframe {
    width: 100%;
    height: 100dvh;
    border: 0;
    border-radius: 0;
  }
}
