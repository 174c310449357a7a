/* global L */

const ZOOM = 15;
const APPROXIMATE_ZOOM = 12;

const container = document.getElementById('tiles');
const { url, lat, lng, approximate } = container.dataset;

L.map(container, {
  center: [Number(lat), Number(lng)],
  zoom: approximate === 'true' ? APPROXIMATE_ZOOM : ZOOM,
  layers: [L.tileLayer(url)],
  attributionControl: false,
  zoomControl: false,
  keyboard: false,
});
