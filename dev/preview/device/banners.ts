// System banners above the app, for notifications, sharing and links to other apps.

const BANNER_DURATION_MS = 6_000;

interface Banner {
  /** A second banner with the same id replaces the first. */
  id: string;
  title: string;
  body: string;
  onPress?: () => void;
}

export function showBanner({ id, title, body, onPress }: Banner): void {
  const heading = document.createElement('strong');
  heading.textContent = title;

  const banner = document.createElement('button');
  banner.id = `banner-${id}`;
  banner.className = 'banner';
  banner.dataset.testid = 'system-banner';
  banner.append(heading, body);
  banner.addEventListener('click', () => {
    banner.remove();
    onPress?.();
  });

  document.getElementById(banner.id)?.remove();
  document.getElementById('banners')?.prepend(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}

export function clearBanners(): void {
  document.getElementById('banners')?.replaceChildren();
}
