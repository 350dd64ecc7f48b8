.notifications {
  position: absolute;
  inset: 18px 10px auto;
  z-index: 10000;
  display: grid;
  gap: 6px;
}
.notifications article {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: start;
  border-radius: 22px;
  background: light-dark(#ffffff, #283042);
  box-shadow:
    0 0 0 1px #0b122014,
    0 10px 32px #0b122047;
}
.notifications button {
  min-width: 44px;
  min-height: 44px;
  border: 0;
  background: none;
  color: var(--quiet);
  font:
    14px/1.35 Inter-Regular,
    sans-serif;
  cursor: pointer;
}
.notifications .message {
  padding: 12px 16px;
  text-align: start;
  white-space: pre-line;
  overflow-wrap: anywhere;
}
.notifications strong {
  display: block;
  color: var(--text);
  font:
    15px/1.4 Inter-SemiBold,
    sans-serif;
}
.notifications .dismiss {
  font-size: 22px;
}
.notifications .actions {
  display: flex;
  grid-column: 1 / -1;
  gap: 6px;
  padding: 0 10px 10px;
}
.notifications .actions button {
  flex: 1;
  border-radius: 14px;
  background: var(--tint);
  color: var(--action);
  font-family: Inter-SemiBold, sans-serif;
}
