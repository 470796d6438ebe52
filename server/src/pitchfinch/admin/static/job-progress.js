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

// A reload would cancel a navigation that the curator has just started.
let isLeaving = false;
window.addEventListener('beforeunload', () => (isLeaving = true));
window.addEventListener('pageshow', () => (isLeaving = false));

function reloadUnlessLeaving() {
  if (!isLeaving) location.reload();
}

// Reloading while the server is down would replace the page with the browser's error page.
async function reloadWhenReachable() {
  const response = await fetch(location.href).catch(() => null);
  if (response?.ok) reloadUnlessLeaving();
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
    reloadUnlessLeaving();
  }
});
