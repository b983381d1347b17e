const releaseFunctions: (() => Promise<unknown>)[] = [];
let pendingRelease = Promise.resolve();

/** Takes a promise, so that a resource is also released when the run ends during its creation. */
export function trackResource<Resource>(
  creation: Promise<Resource>,
  release: (resource: Resource) => Promise<unknown>,
): Promise<Resource> {
  releaseFunctions.push(() => creation.then(release, () => undefined));
  return creation;
}

async function runReleaseFunctions(): Promise<void> {
  while (releaseFunctions.length > 0) {
    await releaseFunctions.pop()?.().catch(console.error);
  }
}

/** Releases the tracked resources, newest first. A concurrent call waits for the earlier one. */
export function releaseResources(): Promise<void> {
  pendingRelease = pendingRelease.then(runReleaseFunctions);
  return pendingRelease;
}
