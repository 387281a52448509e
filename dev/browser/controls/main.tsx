import { createRoot } from 'react-dom/client';

import { connectToPhone } from '../../rpc/connectToPhone';
import { loadFonts } from '../loadFonts';
import { ControlsPage } from './ControlsPage';

const [first, second] = await Promise.all([
  connectToPhone('first'),
  connectToPhone('second'),
  loadFonts(),
]);

createRoot(document.getElementById('root') as HTMLElement).render(
  <ControlsPage servicesByPhone={{ first, second }} />,
);
