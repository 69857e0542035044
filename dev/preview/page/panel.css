* {
  box-sizing: border-box;
  margin: 0;
}
button,
summary {
  border: 0;
  background: none;
  color: inherit;
  font: 13px IBMPlexSansArabic-Medium;
  cursor: pointer;
  list-style: none;
}

.desk {
  --brand: light-dark(#2563eb, #60a5fa);
  --card: light-dark(#fff, #151c2c);
  --sunken: light-dark(#eef1f6, #0a0f1c);
  --line: light-dark(#dde2ea, #2b364b);
  --muted: light-dark(#475569, #94a3b8);
  position: fixed;
  inset: 0;
  display: flex;
  background: var(--sunken);
  color: light-dark(#1e293b, #f1f5f9);
  color-scheme: light;
  font: 14px/1.45 IBMPlexSansArabic-Regular;
  &[data-dark='true'] {
    color-scheme: dark;
  }
  > pre {
    position: fixed;
    inset: auto 0 0;
    max-height: 50%;
    padding: 20px;
    overflow: auto;
    background: #450a0a;
    color: #fecaca;
  }
}

aside {
  display: flex;
  flex: none;
  flex-direction: column;
  gap: 28px;
  width: 300px;
  padding: 24px;
  overflow-y: auto;
  border-right: 1px solid var(--line);
  background: var(--card);
  p {
    color: var(--muted);
  }
  img {
    float: left;
    width: 48px;
    margin-right: 12px;
  }
  h1 {
    font: 22px/1.25 IBMPlexSansArabic-Bold;
  }
  h2,
  summary {
    color: var(--muted);
    font: 13px/28px IBMPlexSansArabic-SemiBold;
  }
}

.inbox {
  display: flex;
  flex-direction: column;
  gap: 6px;
  min-width: 0;
  p {
    padding: 14px;
    border: 1px dashed var(--line);
    border-radius: 12px;
  }
  a,
  span {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
  a {
    padding: 10px 14px;
    border-radius: 12px;
    background: var(--sunken);
    color: var(--brand);
  }
}

.code {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: center;
  padding: 8px 14px;
  border-radius: 12px;
  background: var(--sunken);
  color: var(--muted);
  span {
    grid-column: 1 / -1;
  }
  strong {
    font: 17px IBMPlexSansArabic-SemiBold;
    letter-spacing: 0.14em;
    user-select: all;
  }
  button {
    padding: 6px 12px;
    border-radius: 8px;
    background: #0002;
  }
  &:first-of-type {
    background: #2563eb;
    color: #fff;
    strong {
      font-size: 28px;
    }
  }
}

.menu {
  display: grid;
  gap: 10px;
}
.switches {
  display: flex;
  gap: 6px;
  > * {
    flex: auto;
  }
}

.toggle {
  padding: 6px 11px;
  border: 1px solid var(--line);
  border-radius: 9px;
  background: var(--card);
  white-space: nowrap;
  &:hover {
    color: var(--brand);
  }
  &[aria-pressed='true'] {
    border-color: var(--brand);
    color: var(--brand);
  }
}

.segments {
  display: flex;
  padding: 3px;
  border-radius: 12px;
  background: var(--sunken);
  .toggle {
    flex: 1;
    text-transform: capitalize;
  }
  [aria-pressed='false'] {
    border-color: transparent;
    background: none;
  }
}

.hint {
  margin-top: auto;
  font-size: 13px;
  code {
    display: block;
    margin-top: 6px;
    padding: 8px 12px;
    border-radius: 8px;
    background: var(--sunken);
  }
}
