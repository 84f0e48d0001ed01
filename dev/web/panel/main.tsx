import '../../../global.css';
import '../preview.css';
import { createRoot } from 'react-dom/client';
import { DevPanel } from './DevPanel';

const MIN_PANEL_WINDOW_WIDTH_PX = 820;

if (innerWidth < MIN_PANEL_WINDOW_WIDTH_PX) location.replace(`app.html${location.search}`);
else createRoot(document.querySelector('#root') as Element).render(<DevPanel />);
