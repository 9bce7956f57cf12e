.map {
  position: absolute;
  inset: 0;
  display: grid;
  place-items: center;
  overflow: hidden;
  background: #edf0ea;
}

.grid {
  position: absolute;
  inset: -100%;
  background-image:
    linear-gradient(transparent 43%, white 45% 55%, transparent 57%),
    linear-gradient(90deg, transparent 43.5%, white 45% 55%, transparent 56.5%);
  transition: background-position 4s ease-in-out;
}

.halo {
  position: relative;
  display: grid;
  place-items: center;
  width: 76px;
  height: 76px;
  border-radius: 50%;
  background: color-mix(in srgb, var(--brand) 18%, transparent);
  transition:
    translate 4s ease-in-out,
    width 0.4s,
    height 0.4s;
}

.halo[data-approximate='true'] {
  width: 150px;
  height: 150px;
}

.marker {
  display: grid;
  place-items: center;
  width: 40px;
  height: 40px;
  border: 3px solid white;
  border-radius: 50%;
  background: var(--brand);
}
