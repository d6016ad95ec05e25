import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { App } from '../App';
import { seedPreview } from './demo/seedPreview';
import { completeReactNativeWeb } from './stand-ins/completeReactNativeWeb';
import { createBrowserAdapters } from './stand-ins/createBrowserAdapters';
import { parsePreviewOptions } from './stand-ins/previewOptions';

async function startPreview(): Promise<void> {
  completeReactNativeWeb();
  const options = parsePreviewOptions(location.search);
  const { adapters, setFault } = await createBrowserAdapters(options);
  if (options.demo !== undefined && options.database === undefined) {
    await seedPreview(adapters, options.demo === 'long' ? 'long' : 'realistic');
  }
  registerRootComponent(() => createElement(App, { adapters }));
  window.preview = { adapters, setFault };
}

startPreview().catch((error: unknown) => {
  document.body.textContent = `The preview failed to start: ${String(error)}`;
  reportError(error);
});
