.phone {
  position: relative;
  flex: none;
  width: 390px;
  height: min(844px, 100vh - 52px);
  border: 10px solid var(--text);
  border-radius: 52px;
  background: white;
  box-shadow: 0 16px 40px rgb(0 0 0 / 18%);

  iframe {
    display: block;
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 42px;
  }
}

.statusBar {
  position: absolute;
  inset: 0 0 auto;
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  place-items: center;
  height: 47px;
  font: 15px Inter-SemiBold;
  pointer-events: none;
}

.cutout {
  width: 108px;
  height: 28px;
  border-radius: 14px;
  background: var(--text);
}

.battery {
  width: 20px;
  height: 8px;
  padding: 1px;
  border: 1px solid rgb(0 0 0 / 45%);
  border-radius: 4px;
  background: var(--text) content-box;
}

.homeIndicator {
  position: absolute;
  inset: auto 128px 8px;
  height: 5px;
  border-radius: 3px;
  background: var(--text);
  pointer-events: none;
}

/* Covers the antialiased edge of the clipped iframe. */
.phone::after {
  position: absolute;
  inset: -1px;
  border: 2px solid var(--text);
  border-radius: 43px;
  content: '';
  pointer-events: none;
}
