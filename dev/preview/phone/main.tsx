import './phone.css';
import { createRoot } from 'react-dom/client';
import { App } from '../../../src/App';
import { previewServices } from '../services/previewServices';
import { deviceApi } from './deviceApi';
import { forwardDeviceEvents } from './deviceEvents';
import { installPolyfills } from './polyfills';
import { SystemBars } from './SystemBars';

installPolyfills();
window.device = deviceApi;
forwardDeviceEvents();

createRoot(document.getElementById('root') as HTMLElement).render(
  <>
    <App services={previewServices} />
    <SystemBars />
  </>,
);
