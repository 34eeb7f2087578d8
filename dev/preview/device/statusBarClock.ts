// Updates the time in the status bar every UPDATE_INTERVAL_MS.

const UPDATE_INTERVAL_MS = 5_000;

function updateClock() {
  const time = new Date()
    .toLocaleTimeString(undefined, { timeStyle: 'short' })
    .replace(/\s*[AP]M/i, '');
  document.querySelector('.status-bar')?.setAttribute('data-time', time);
}

export function startStatusBarClock(): void {
  updateClock();
  setInterval(updateClock, UPDATE_INTERVAL_MS);
}
