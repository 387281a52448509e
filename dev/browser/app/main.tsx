import { App } from '@hearthfile/features';
import type { NativeViews } from '@hearthfile/ui';
import { createRoot } from 'react-dom/client';

import { connectToPhone } from '../../rpc/connectToPhone';
import { loadFonts } from '../loadFonts';
import { createBrowserServices } from './createBrowserServices';
import { DatePicker } from './DatePicker';
import { PdfViewer } from './PdfViewer';

const phoneName = new URLSearchParams(location.search).get('phone') ?? 'first';
const [remoteServices] = await Promise.all([connectToPhone(phoneName), loadFonts()]);
const services = createBrowserServices(remoteServices);
const views: NativeViews = {
  DatePicker,
  PdfViewer: (props) => <PdfViewer {...props} fileSystem={services.fileSystem} />,
};

createRoot(document.getElementById('root') as HTMLElement).render(
  <App services={services} views={views} />,
);
