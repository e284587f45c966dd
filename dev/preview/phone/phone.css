@import '../fonts.css';

:root {
  --status-bar-height: 50px;
  --home-bar-height: 26px;
  color-scheme: light dark;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: clip;
  background: Canvas;
}

#root {
  display: flex;
  flex-direction: column;
}

* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* react-native-safe-area-context reads the insets from the padding of this element. */
body > div[style*='safe-area-inset-top'] {
  padding: var(--status-bar-height) 0 var(--home-bar-height) !important;
}

.system-bars {
  position: fixed;
  inset: 0;
  z-index: 100000;
  color: light-dark(#1b1712, #f4f5f7);
  pointer-events: none;
}

.status-bar {
  display: flex;
  align-items: center;
  gap: 5px;
  box-sizing: border-box;
  height: var(--status-bar-height);
  padding: 7px 27px 0 38px;
  font: 600 15px 'Segoe UI';
}

.status-bar time {
  flex: 1;
}

.home-bar {
  position: absolute;
  bottom: 8px;
  left: calc(50% - 67px);
  width: 134px;
  height: 5px;
  border-radius: 3px;
  background: currentColor;
}
