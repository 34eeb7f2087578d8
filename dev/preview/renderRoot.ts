// Mounts a React tree in the page's #root element.

import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

export function renderRoot(children: ReactNode): void {
  const container = document.getElementById('root');
  if (!container) throw new Error('The page has no element with id "root"');
  createRoot(container).render(children);
}
