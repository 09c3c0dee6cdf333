import { createRoot } from 'react-dom/client';
import App from '../../App';
import { browserServices } from './services';

createRoot(document.getElementById('root') as HTMLElement).render(
  <App services={browserServices} />,
);
