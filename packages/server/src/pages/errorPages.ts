// The pages for a failed request.

import { renderMessagePage } from './layout';

export const NOT_FOUND_PAGE = renderMessagePage({
  iconName: 'eye-off',
  heading: 'This isn’t available',
  summary: 'It may have been removed, or the link may be incomplete.',
});

export const FAILURE_PAGE = renderMessagePage({
  iconName: 'cloud-off',
  heading: 'Something went wrong',
  summary: 'Try again in a moment.',
});
