import { createOrganizations, DATASETS, type Dataset } from './organizations';
import { matchesRequest, type Override, type RequestMatcher } from './overrides';
import type { RecordedRequest } from './recording';
import { createRouter, findByIdOrName } from './routing';

/** Creates the fake's state, and the operations by which tests and the preview page steer it. */
export function createControls(initialDataset: Dataset) {
  const overrides: Override[] = [];
  const requests: RecordedRequest[] = [];
  let organizations = createOrganizations(initialDataset);

  /** Returns a function that removes the override. */
  function addOverride(options: Override): () => void {
    const override = { ...options };
    overrides.push(override);
    return () => {
      override.count = 0;
    };
  }

  /** Holds matching requests, and returns a function that releases them. */
  function holdRequests(options: Override = {}): () => void {
    let openGate: () => void;
    const gate = new Promise<void>(resolve => (openGate = resolve));
    const removeOverride = addOverride({ ...options, gate });
    return () => {
      removeOverride();
      openGate();
    };
  }

  function clearOverrides(): void {
    overrides.length = 0;
  }

  function resetDataset(dataset: Dataset): void {
    organizations = createOrganizations(dataset);
    clearOverrides();
  }

  return {
    overrides,
    requests,
    addOverride,
    holdRequests,
    clearOverrides,
    resetDataset,
    getOrganizations: () => organizations,
    getProject: (name: string) =>
      findByIdOrName(
        organizations.flatMap(({ projects }) => projects),
        name,
      ),
    getRequests: (matcher: RequestMatcher = {}) =>
      requests.filter(request => matchesRequest(matcher, request)),
  };
}

export type Controls = ReturnType<typeof createControls>;

export function createControlRoutes(controls: Controls) {
  return createRouter()
    .post('/overrides', async context => {
      controls.addOverride(await context.req.json<Override>());
      return context.body(null, 204);
    })
    .delete('/overrides', context => {
      controls.clearOverrides();
      return context.body(null, 204);
    })
    .post('/reset', async context => {
      const { dataset = 'demo' } = await context.req.json<{ dataset?: Dataset }>();
      if (!DATASETS.includes(dataset)) {
        return context.text(
          `dataset must be one of ${DATASETS.join(', ')}; got "${dataset}".`,
          400,
        );
      }
      controls.resetDataset(dataset);
      return context.body(null, 204);
    });
}
