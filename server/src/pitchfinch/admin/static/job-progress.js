// Follows a running job over its WebSocket, and reloads the page to show the outcome.

const RETRY_DELAY_MS = 2000;

const panel = document.querySelector('[data-progress-path]');
const bar = panel.querySelector('progress');
const caption = panel.querySelector('[role="status"]');

function showProgress({ doneCount, totalCount }) {
  if (totalCount === 0) return;
  bar.max = totalCount;
  bar.value = doneCount;
  const counts = [doneCount, totalCount].map((count) => count.toLocaleString('en'));
  const text = `${counts.join(' of ')} done`;
  // Assigning the same text again would make a screen reader repeat it.
  if (caption.textContent !== text) caption.textContent = text;
}

// Reloading while the server is down would replace the page with the browser's error page.
async function reloadWhenReachable() {
  const response = await fetch(location.href).catch(() => null);
  if (response?.ok) location.reload();
  else setTimeout(reloadWhenReachable, RETRY_DELAY_MS);
}

function handleDisconnect() {
  caption.textContent = 'Reconnecting…';
  setTimeout(reloadWhenReachable, RETRY_DELAY_MS);
}

const socket = new WebSocket(location.origin.replace('http', 'ws') + panel.dataset.progressPath);
socket.addEventListener('close', handleDisconnect);
socket.addEventListener('message', (event) => {
  const progress = JSON.parse(event.data);
  showProgress(progress);
  if (progress.status !== 'running') {
    socket.removeEventListener('close', handleDisconnect);
    location.reload();
  }
});
