@import '../fonts.css';

:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
}
@media (max-height: 600px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }
}
@media (min-width: 600px) {
  :root {
    --inset-top: 24px;
    --inset-bottom: 20px;
  }
}

/* A page cannot set env(), so whatever asks for the safe area is answered here. */
[style*='safe-area-inset-top'] {
  padding-block: var(--inset-top) var(--inset-bottom) !important;
}

* {
  scrollbar-width: none;
}

body {
  margin: 0;
}

#app {
  position: fixed;
  inset: 0;
  display: flex;
  overflow: clip;
}

/* Both bars turn black or white, against whatever the app draws under them. */
#status-bar,
#home-bar {
  position: fixed;
  z-index: 10001;
  pointer-events: none;
  backdrop-filter: grayscale(1) contrast(100) invert(1);
}

#status-bar {
  inset: 0 0 auto;
  height: var(--inset-top);
  mask:
    url('time.svg') left 10% top 60% / auto 13px no-repeat,
    url('signal.svg') right 8% top 60% / auto 13px no-repeat;
}

#home-bar {
  inset: auto calc(50% - 67px) 8px;
  height: min(5px, var(--inset-bottom));
  border-radius: 3px;
}

#alerts {
  position: fixed;
  z-index: 10000;
  inset: calc(var(--inset-top) + 4px) 8px auto;
  display: grid;
  gap: 6px;
}

#alerts button {
  display: grid;
  padding: 12px 16px;
  border: 0;
  border-radius: 20px;
  background: light-dark(#fff, #2c2c2e);
  box-shadow: 0 8px 28px #0005;
  color-scheme: light dark;
  font: 14px/1.4 IBMPlexSansArabic-Regular;
  text-align: start;
  overflow-wrap: anywhere;
  cursor: pointer;
}

#alerts strong {
  font: 15px/1.4 IBMPlexSansArabic-SemiBold;
}
