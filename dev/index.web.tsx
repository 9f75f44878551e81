import { registerRootComponent } from 'expo';

import { App } from '@/App';

import { createPreviewPdfViewer } from './preview/createPreviewPdfViewer';
import { createPreviewRuntime } from './preview/createPreviewRuntime';
import { PreviewRoot } from './preview/PreviewRoot';
import { createScenarioServices } from './screenshots/createScenarioServices';

// `npm run screenshots` defines `scenarioStart` before this bundle loads.
if (window.scenarioStart) {
  void createScenarioServices(window.scenarioStart).then((services) => {
    services.pdfViewer = createPreviewPdfViewer(services.files);
    window.fakeServices = services;
    registerRootComponent(() => <App services={services} />);
  });
} else {
  const runtime = createPreviewRuntime();
  registerRootComponent(() => <PreviewRoot runtime={runtime} />);
}
