const LOCK_NAME = 'quiltday.database';
const MESSAGE_DELAY_MS = 500;

/** Only one tab can open the database file. The lock is held until this tab closes. */
export async function waitForTabLock(): Promise<void> {
  const message = document.createElement('p');
  message.className = 'tab-lock-message';
  message.textContent = 'Quiltday is open in another tab. It will start here once that tab is closed.';
  const timer = setTimeout(() => document.body.prepend(message), MESSAGE_DELAY_MS);

  await new Promise<void>((resolve) => {
    void navigator.locks.request(LOCK_NAME, () => {
      resolve();
      return new Promise<never>(() => undefined);
    });
  });
  clearTimeout(timer);
  message.remove();
}
