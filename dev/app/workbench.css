:root {
  color-scheme: light dark;
  --ground: light-dark(#e9ecf2, #05070c);
  --card: light-dark(#ffffff, #141a26);
  --field: light-dark(#f2f3f7, #222938);
  --text: light-dark(#0b1220, #f5f7ff);
  --quiet: light-dark(#5c6475, #a9b1c0);
  --action: light-dark(#006bcc, #3daeff);
  --tint: light-dark(#e6f3ff, #0d2a40);
  height: 100%;
  overflow: hidden;
  background: var(--ground);
}

/* The body is the phone, so that the app's sheets, which attach to it, stay inside the frame. */
body {
  margin: 0;
  height: 100%;
}
#root,
.screen {
  display: flex;
  flex-direction: column;
  height: 100%;
}
.screen {
  position: relative;
  overflow: hidden;
}
.screen *,
[aria-modal] * {
  scrollbar-width: none;
}

.panel {
  position: fixed;
  inset: 0;
  z-index: 20000;
  display: none;
  flex-direction: column;
  gap: 10px;
  box-sizing: border-box;
  padding: 36px 16px 16px;
  overflow-y: auto;
  background: var(--ground);
  color: var(--text);
  font:
    14px/1.4 Inter-Regular,
    sans-serif;
}
.panel.open {
  display: flex;
}
.panel section {
  display: grid;
  gap: 8px;
  padding: 12px 14px;
  border-radius: 16px;
  background: var(--card);
}
.panel h2 {
  margin: 0;
  font:
    14px Inter-SemiBold,
    sans-serif;
}
.panel p {
  margin: 0;
}
.panel small {
  display: block;
  color: var(--quiet);
  font:
    12px/1.4 Inter-Regular,
    sans-serif;
}
.panel .buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
}
.panel .pairs {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 6px;
}
.panel button {
  padding: 8px 12px;
  border: 0;
  border-radius: 10px;
  background: var(--tint);
  color: var(--action);
  font:
    13px Inter-SemiBold,
    sans-serif;
  text-align: start;
  cursor: pointer;
}
.panel button:disabled {
  opacity: 0.45;
  cursor: default;
}

.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 24px;
}
.panel select,
.panel input:not([type='checkbox']) {
  padding: 5px 8px;
  border: 0;
  border-radius: 8px;
  background: var(--field);
  color: inherit;
  font: inherit;
}
.panel input[type='checkbox'] {
  width: 18px;
  height: 18px;
  accent-color: var(--action);
}
.panel pre {
  margin: 4px 0 0;
  font: inherit;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.panel-toggle {
  position: fixed;
  top: 0;
  left: 50%;
  z-index: 20001;
  width: 56px;
  height: 15px;
  padding: 0;
  translate: -50%;
  border: 0;
  border-radius: 0 0 10px 10px;
  background: var(--text);
  color: var(--card);
  font:
    10px Inter-SemiBold,
    sans-serif;
  cursor: pointer;
}

@media (min-width: 900px) {
  body {
    position: absolute;
    top: 50%;
    left: calc(50% - 410px);
    width: 390px;
    height: min(844px, 100% - 48px);
    transform: translateY(-50%);
    border-radius: 40px;
    box-shadow:
      0 0 0 10px #1b2130,
      0 24px 60px #0b122055;
  }
  .screen,
  body > div:not(#root) > div {
    border-radius: 40px;
    overflow: hidden;
  }
  .panel {
    display: flex;
    inset: -10px auto -10px 434px;
    width: 400px;
    padding: 0;
  }
  .panel-toggle {
    display: none;
  }
}
