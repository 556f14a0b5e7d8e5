const OVERRIDES_BY_FAULT = {
  unauthorized: { status: 401 },
  forbidden: { status: 403, body: { message: 'Your account lacks the required permission.' } },
  conflict: { method: 'PATCH', pathPattern: '/wit/workitems/', status: 412 },
  throttled: { status: 429, headers: { 'Retry-After': '1' } },
  server: { status: 500, body: { message: 'TF400898: An Internal Error Occurred.' } },
  slow: { delayMs: 3000 },
  timeout: { delayMs: 35_000, dropConnection: 'beforeRoute' },
  unreachable: { dropConnection: 'beforeRoute' },
};

const form = document.querySelector('form');
const frame = document.querySelector('iframe');

function sendControlRequest(method, path, body) {
  return fetch(`${form.dataset.serverUrl}/_control/${path}`, {
    method,
    body: JSON.stringify(body),
  });
}

async function applySwitches() {
  const isOffline = form.elements.offline.checked;
  const override = OVERRIDES_BY_FAULT[isOffline ? 'unreachable' : form.elements.fault.value];

  await sendControlRequest('DELETE', 'overrides');
  if (override) {
    await sendControlRequest('POST', 'overrides', override);
  }
  frame.contentWindow.dispatchEvent(new Event(isOffline ? 'offline' : 'online'));
}

async function resetDataset(event) {
  event.preventDefault();
  await sendControlRequest('POST', 'reset', { dataset: event.submitter.value });
  localStorage.clear();
  location.reload();
}

form.addEventListener('change', applySwitches);
form.addEventListener('submit', resetDataset);
// Clears the overrides that an earlier visit left on the server.
applySwitches();
