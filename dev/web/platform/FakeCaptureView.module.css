.camera {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  background: black;
}

.viewfinder {
  flex: 1;
  min-height: 0;
  width: 100%;
  object-fit: cover;
}

.controls {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  place-items: center;
  padding: 24px 0 48px;
}

.cancel {
  padding: 14px 16px;
  border: 0;
  background: none;
  color: white;
  font: 16px Inter-Medium;
  cursor: pointer;
}

.shutter {
  width: 72px;
  height: 72px;
  padding: 4px;
  border: 4px solid white;
  border-radius: 50%;
  background: white content-box;
  cursor: pointer;
}

.cancel:active,
.shutter:active {
  opacity: 0.6;
}
