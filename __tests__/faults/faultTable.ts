const REQUEST_TIMEOUT_MS = 30_000;

export const SERVER_ERROR = {
  name: '500',
  override: { status: 500 },
  kind: 'server',
  message: 'Azure DevOps had a problem',
  isTransient: true,
};

const TIMEOUT = {
  name: 'a timeout',
  override: { dropConnection: 'beforeRoute' },
  kind: 'timeout',
  message: 'Azure DevOps took too long to answer',
  isTransient: true,
};

export const DROPPED_CONNECTION = {
  name: 'a dropped connection',
  override: { dropConnection: 'beforeRoute' },
  kind: 'network',
  message: "You're offline",
};

const CONFLICT = {
  name: '412',
  override: { status: 412 },
  kind: 'conflict',
  message: 'Changed by someone else — reload',
};

/** Adjacent faults have different messages, so a message left on screen cannot satisfy the next. */
const ONLINE_FAULTS = [
  {
    name: '401',
    override: { status: 401 },
    kind: 'unauthorized',
    message: 'Token invalid or expired',
  },
  {
    name: '403',
    override: { status: 403, body: { message: 'TF401027: You need a permission.' } },
    kind: 'forbidden',
    message: "You don't have permission for this",
  },
  {
    name: '203',
    override: { status: 203, body: '<html><title>Sign In</title></html>' },
    kind: 'unauthorized',
    message: 'Token invalid or expired',
  },
  {
    name: '404',
    override: { status: 404 },
    kind: 'notFound',
    message: "This doesn't exist, or you can't see it",
  },
  {
    name: 'a malformed body',
    override: { body: '{"count":2,"value":[{"id":' },
    kind: 'unexpected',
    message: 'Something went wrong',
  },
  {
    name: '429',
    override: { status: 429, headers: { 'Retry-After': '0' } },
    kind: 'throttled',
    message: 'Too many requests — try again shortly',
    isTransient: true,
  },
  TIMEOUT,
  SERVER_ERROR,
];

export const READ_FAULTS = [...ONLINE_FAULTS, DROPPED_CONNECTION];
/** Ends with a fault that offers Retry. */
export const WRITE_FAULTS = [DROPPED_CONNECTION, CONFLICT, ...ONLINE_FAULTS];

function toLostResponse(fault) {
  const override = { ...fault.override, dropConnection: 'afterRoute' };
  return { ...fault, name: `${fault.name} after the route ran`, override };
}

/** The service applies the write, and the app does not learn of it. */
export const TIMEOUT_AFTER_ROUTE = toLostResponse(TIMEOUT);
export const DROP_AFTER_ROUTE = toLostResponse(DROPPED_CONNECTION);

/**
 * Applies `fault` to the requests that `matchers` select until `action` settles, and returns its
 * result. A timeout advances the fake timers while the request is pending.
 */
export async function runWithFault(server, fault, matchers, action) {
  let isActive = true;

  function onBeforeDrop() {
    if (isActive && fault.kind === 'timeout') {
      jest.advanceTimersByTime(REQUEST_TIMEOUT_MS);
    }
  }

  matchers.forEach(matcher => server.addOverride({ ...matcher, ...fault.override, onBeforeDrop }));
  try {
    return await action();
  } finally {
    isActive = false;
    server.clearOverrides();
  }
}

/** Runs `checkFault` for each fault in order, and names the failing fault in the error. */
export async function forEachFault(faults, checkFault) {
  for (const fault of faults) {
    try {
      await checkFault(fault);
    } catch (error) {
      throw new Error(`Failed with ${fault.name}.`, { cause: error });
    }
  }
}
