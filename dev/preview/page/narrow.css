/* One phone fills the window, under a bar that holds the newest code. */
[data-narrow='true'] {
  flex-direction: column;
  aside {
    flex-direction: row;
    align-items: center;
    gap: 8px;
    width: auto;
    min-height: 52px;
    padding: 6px 8px;
    overflow: visible;
    border: 0;
  }
  header,
  .hint,
  .inbox h2,
  .code ~ .code {
    display: none;
  }
  aside summary {
    padding: 6px 10px;
    color: var(--brand);
  }
  .inbox {
    flex: 1;
    p {
      padding: 0 6px;
      border: 0;
      font-size: 13px;
    }
  }
  .code:first-of-type {
    display: flex;
    gap: 10px;
    padding: 4px 4px 4px 12px;
    span {
      flex: 1;
    }
    strong {
      font-size: 18px;
    }
  }
  .handset {
    width: min(100%, 480px);
    height: 100%;
    gap: 0;
  }
  .bezel {
    flex: 1;
    width: 100%;
    min-height: 0;
    border: 0;
    border-radius: 0;
    box-shadow: none;
  }
  iframe {
    width: 100%;
    height: 100%;
    transform: none;
  }
  footer {
    padding: 6px;
  }
}
