// The entry point of the page that contains the phone frame and its controls.

import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { renderRoot } from '../renderRoot';
import { PreviewPage } from './PreviewPage';

renderRoot(
  <QueryClientProvider client={new QueryClient()}>
    <PreviewPage />
  </QueryClientProvider>
);
