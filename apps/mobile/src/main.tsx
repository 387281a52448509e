import { App } from '@hearthfile/features';
import type { NativeViews } from '@hearthfile/ui';
import type { ReactElement } from 'react';
import { AppRegistry } from 'react-native';

import { DatePicker } from './adapters/DatePicker';
import { PdfViewer } from './adapters/PdfViewer';
import { registerBackgroundTask } from './adapters/registerBackgroundTask';
import { SystemAppearance } from './adapters/SystemAppearance';
import { createDeviceServices } from './createDeviceServices';

const services = createDeviceServices();
const views: NativeViews = { DatePicker, PdfViewer, SystemAppearance };

function Root(): ReactElement {
  return <App services={services} views={views} />;
}

registerBackgroundTask();
AppRegistry.registerComponent('Hearthfile', () => Root);
