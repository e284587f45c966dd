@import 'leaflet/dist/leaflet.css';

.leaflet-container,
.basemap {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  outline: none;
}

.image-marker {
  translate: -50% -50%;
}
