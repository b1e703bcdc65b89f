import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { createRoot } from 'react-dom/client';
import { createBrowserServices } from './browser-services';

// Skia reads the CanvasKit global when it is imported, so the app is imported afterwards.
await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
const { App } = await import('../src/App');

let services = createBrowserServices();
if (new URLSearchParams(location.search).has('sample')) {
  const { restoreSample } = await import('./restore-sample');
  // If the database cannot be opened, the app starts anyway and shows its own error screen.
  await restoreSample(services).catch(console.error);
}
if (window.storageScript) {
  const { applyStorageScript } = await import('./storage-script');
  services = await applyStorageScript(services, window.storageScript);
}
const rootElement = document.getElementById('root');
if (!rootElement) throw new Error('index.html has no element with id "root"');
createRoot(rootElement).render(<App services={services} />);
