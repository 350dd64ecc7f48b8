.permission-dialog {
  position: absolute;
  inset: 0;
  z-index: 10000;
  display: grid;
  align-items: center;
  padding: 24px;
  overflow-y: auto;
  background: #0008;
  color: var(--text);
  font:
    16px/1.4 Inter-Regular,
    sans-serif;
}
.permission-dialog > div {
  padding: 24px;
  border-radius: 28px;
  background: var(--card);
}
.permission-dialog h2 {
  margin: 0 0 12px;
  font:
    20px/1.3 Inter-SemiBold,
    sans-serif;
}
.permission-dialog label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 44px;
}
.permission-dialog input {
  width: 22px;
  height: 22px;
  accent-color: var(--action);
}
.permission-dialog footer {
  display: flex;
  gap: 8px;
  margin-top: 16px;
}
.permission-dialog button {
  flex: 1;
  min-height: 44px;
  border: 0;
  border-radius: 22px;
  background: var(--tint);
  color: var(--action);
  font:
    15px Inter-SemiBold,
    sans-serif;
  cursor: pointer;
}
.permission-dialog button:last-child {
  background: var(--action);
  color: var(--card);
}
