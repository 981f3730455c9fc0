import { createRoot } from 'react-dom/client';
import App from '../../App';
import { createServices } from '../../src/createServices';
import { createBrowserDevice } from './device/createBrowserDevice';
import DevPanel from './DevPanel';
import './preview.css';
import { createPreviewSettings } from './settings';

const settings = createPreviewSettings();
const services = createServices({
  device: createBrowserDevice(settings),
  apiBaseUrl: `${window.location.origin}/api`,
});

// index.html has this element.
createRoot(document.getElementById('root')!).render(
  <>
    <main className="phone">
      <App services={services} />
    </main>
    <DevPanel settings={settings} />
  </>,
);
