@import './controls.css';

.preview {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 32px;
  height: 100%;
  padding: 0 16px;
  background: #efedea;
  color: var(--text);
  font-size: 14px;
}

.panel {
  display: grid;
  flex: 0 1 800px;
  grid-template-columns: repeat(auto-fit, minmax(min(350px, 100%), 1fr));
  gap: 12px;
  box-sizing: border-box;
  max-height: 100%;
  padding: 16px 4px;
  overflow-y: auto;

  header {
    display: flex;
    grid-column: 1 / -1;
    align-items: center;
    justify-content: space-between;
    gap: 16px;
  }

  h1 {
    margin: 0;
    color: var(--brand-strong);
    font: 24px Inter-Bold;

    span {
      margin-left: 4px;
      color: var(--text);
      font: 16px Inter-Medium;
    }
  }

  h2 {
    margin: 0;
    font: 16px Inter-SemiBold;
  }

  section {
    display: flex;
    flex-direction: column;
    gap: 10px;
    padding: 16px;
    border: 1px solid var(--border);
    border-radius: 16px;
    background: white;
  }

  section:focus {
    outline: 2px solid var(--brand);
  }

  section:has(ul) {
    flex: 1;
  }

  ul {
    flex: 1 0 auto;
    margin: 0;
    padding: 0;
    overflow-y: auto;
    list-style: none;
    scrollbar-width: thin;
  }

  li {
    padding: 8px 0;
    line-height: 1.4;
    overflow-wrap: anywhere;
  }

  li + li {
    border-top: 1px solid var(--border);
  }

  p {
    margin: 0;
    white-space: pre-line;
  }

  strong {
    font: 14px/1.4 Inter-SemiBold;
  }

  small {
    display: block;
    flex: none;
    color: var(--text-secondary);
    font-size: 12px;
  }

  code {
    font: 14px Inter-Medium;
    font-variant-numeric: tabular-nums;
    user-select: all;
  }
}

.column {
  display: flex;
  flex-direction: column;
  gap: 12px;
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

.label::first-letter {
  text-transform: uppercase;
}

.accounts {
  height: 280px;
}

.messages {
  height: 200px;
}

.empty {
  margin-top: 72px;
  color: var(--text-secondary);
  text-align: center;
}

.clock {
  font: 32px/1 Inter-Bold;
  font-variant-numeric: tabular-nums;
}

.error {
  padding: 8px 12px;
  border-radius: 8px;
  background: #fee2e2;
  color: #991b1b;
}
