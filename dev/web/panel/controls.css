.panel {
  button,
  select {
    flex: none;
    height: 34px;
    padding: 0 12px;
    border: 1px solid var(--border);
    border-radius: 8px;
    background: white;
    color: var(--text);
    font: 13px Inter-Medium;
    white-space: nowrap;
    cursor: pointer;
  }

  button:hover:enabled {
    filter: brightness(0.97);
  }

  button:disabled {
    opacity: 0.45;
    cursor: default;
  }

  .tinted {
    border: 0;
    background: var(--brand-tint);
    color: var(--brand-text);
    font-family: Inter-SemiBold;
  }

  .buttons {
    display: flex;
    flex-wrap: wrap;
    gap: 4px;

    button {
      flex: auto;
      padding: 0 6px;
    }
  }

  .segments {
    display: flex;
    padding: 3px;
    border-radius: 8px;
    background: var(--surface);

    button {
      flex: 1;
      height: 28px;
      padding: 0 10px;
      border: 0;
      border-radius: 6px;
      background: none;
      color: var(--text-secondary);
    }

    button::first-letter {
      text-transform: uppercase;
    }

    button[aria-pressed='true'] {
      background: white;
      box-shadow: 0 1px 3px rgb(0 0 0 / 15%);
      color: var(--text);
    }
  }

  [role='switch'] {
    width: 44px;
    height: 26px;
    margin: 4px 0;
    border-radius: 13px;
    background: radial-gradient(circle, white 10px, transparent 11px) left /
      26px no-repeat #a3a3a3;
    appearance: none;
    cursor: pointer;
    transition: background 0.15s;
  }

  [role='switch']:checked {
    background-color: var(--brand-strong);
    background-position: right;
  }
}
