import { useSyncExternalStore, type ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { BillingSection } from './BillingSection';
import { ClockSection } from './ClockSection';
import { DeviceSection } from './DeviceSection';
import { DiarySection } from './DiarySection';
import { HealthSection } from './HealthSection';
import { NotificationsSection } from './NotificationsSection';
import './panel.css';
import { ServerSection } from './ServerSection';
import { SurfacesSection } from './SurfacesSection';

const wideWindowQuery = matchMedia('(min-width: 860px)');

function subscribeToVisibility(listener: () => void): () => void {
  const controller = new AbortController();
  wideWindowQuery.addEventListener('change', listener, { signal: controller.signal });
  window.addEventListener('popstate', listener, { signal: controller.signal });
  return () => controller.abort();
}

function isPanelVisible(): boolean {
  return wideWindowQuery.matches || new URLSearchParams(location.search).has('panel');
}

function closePanel(): void {
  history.replaceState(null, '', location.pathname);
  window.dispatchEvent(new PopStateEvent('popstate'));
}

function Panel(): ReactNode {
  if (!useSyncExternalStore(subscribeToVisibility, isPanelVisible)) return null;
  return (
    <aside id="dev-panel" aria-label="Dev panel">
      <h1>Dev panel</h1>
      <button className="close-button" onClick={closePanel}>
        Close panel
      </button>
      <DiarySection />
      <ClockSection />
      <NotificationsSection />
      <BillingSection />
      <ServerSection />
      <HealthSection />
      <SurfacesSection />
      <DeviceSection />
    </aside>
  );
}

/** Renders the panel in its own React root, so that it keeps working when the app fails to start. */
export function mountPanel(): void {
  createRoot(document.body.appendChild(document.createElement('div'))).render(<Panel />);
}
