.backdrop {
  position: absolute;
  inset: 0;
  background: rgb(0 0 0 / 45%);
}

.sheet {
  position: absolute;
  inset: auto 0 0;
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 16px 8px;
  padding: 24px 16px 40px;
  border-radius: 16px 16px 0 0;
  background: white;
  color: var(--text);

  label {
    display: grid;
    grid-column: span 2;
    gap: 16px;
    font: 18px Inter-SemiBold;
  }

  input,
  button {
    box-sizing: border-box;
    border: 1px solid var(--border);
    border-radius: 8px;
    background: white;
    color: inherit;
  }

  input {
    width: 100%;
    height: 64px;
    padding: 0 16px;
    font: 24px Inter-Medium;
    outline-color: var(--brand);
  }

  button {
    height: 48px;
    font: 16px Inter-SemiBold;
    cursor: pointer;
  }

  button[type='submit'] {
    border: 0;
    background: var(--brand-strong);
    color: white;
  }
}
