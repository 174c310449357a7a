body {
  margin: 0;
  overflow: hidden;
  background: #d6e6f7;
  font-family: system-ui, sans-serif;
  user-select: none;
}

.map,
.map .base {
  position: absolute;
  z-index: 0;
  width: 100%;
  height: 100%;
  pointer-events: none;
}

.land {
  fill: #eef1f5;
  stroke: #fff;
  stroke-linejoin: round;
  stroke-width: 1.5;
}

.province {
  fill: #fff3ed;
  stroke: #fdb59d;
  stroke-linejoin: round;
  stroke-width: 1.5;
}

.river {
  fill: none;
  stroke: #bfd9f5;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 9;
}

.label {
  fill: #5f6b80;
  stroke: #fff;
  stroke-linejoin: round;
  stroke-opacity: 0.8;
  stroke-width: 3;
  font-size: 10px;
  font-weight: 500;
  dominant-baseline: central;
  paint-order: stroke;
  text-anchor: middle;
}

.pinned {
  fill: #0f1b33;
  font-size: 11px;
  font-weight: 700;
}

.marker {
  position: absolute;
  top: calc(50% - 40px);
  left: calc(50% - 40px);
  width: 80px;
  height: 80px;
}

.vicinity {
  fill: #fd501e;
  fill-opacity: 0.13;
}

.shadow {
  fill: #001233;
  fill-opacity: 0.2;
}

.pin {
  fill: #d63a0a;
  stroke: #fff;
  stroke-linejoin: round;
  stroke-width: 1.5;
}

.pin-centre {
  fill: #fff;
}

.credit {
  position: absolute;
  right: 0;
  bottom: 0;
  padding: 1px 8px 2px 6px;
  border-top-left-radius: 6px;
  background: rgb(255 255 255 / 80%);
  color: #475569;
  font-size: 8px;
}
