main {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: clamp(12px, 4vw, 72px);
  min-width: 0;
  min-height: 0;
  background: radial-gradient(closest-side, #2563eb22, transparent);
}

.handset:not([hidden]) {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 12px;
}

.bezel {
  box-sizing: content-box;
  width: calc(var(--width) * var(--scale));
  height: calc(var(--height) * var(--scale));
  overflow: clip;
  border: 9px solid #0b0d12;
  border-radius: 42px;
  background: #0b0d12;
  box-shadow:
    0 0 0 1.5px #5b6472,
    0 24px 48px -12px #0f172a66;
}

iframe {
  display: block;
  width: var(--width);
  height: var(--height);
  border: 0;
  transform: scale(var(--scale));
  transform-origin: 0 0;
}

.handset footer {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 6px;
  h2 {
    margin-right: 4px;
    font: 15px IBMPlexSansArabic-SemiBold;
  }
  label {
    display: flex;
    gap: 8px;
    text-transform: capitalize;
  }
  .menu {
    bottom: 40px;
  }
}

details {
  position: relative;
}

.handset .menu,
[data-narrow='true'] .menu {
  position: absolute;
  right: 0;
  z-index: 1;
  padding: 14px;
  border-radius: 14px;
  background: var(--card);
  box-shadow: 0 8px 32px #0004;
}
