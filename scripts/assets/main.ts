import { renderIcons } from './renderIcons';
import { renderMarkers } from './renderMarkers';

renderIcons().then(renderMarkers);
