import { createRoot } from 'react-dom/client';

const rootElement = document.getElementById('root');
if (!rootElement) {
  throw new Error('index.html has no element with id "root"');
}
document.body.classList.toggle('framed', window.parent !== window);

// PreviewPage loads this page again in a phone-sized iframe, where it renders the app.
const Page = window.matchMedia('(min-width: 800px)').matches
  ? (await import('./panel/PreviewPage')).PreviewPage
  : (await import('./BrowserApp')).BrowserApp;

createRoot(rootElement).render(<Page />);
