import { useEffect, useState } from 'react';

type Outcome<Resource> = { resource: Resource | null } | { error: unknown };

/**
 * Creates a resource for as long as the component is mounted; `signal` aborts on unmount.
 * Returns null until it is ready, and throws a failure to the nearest error boundary.
 */
export function useAsyncResource<Input, Resource>(
  createResource: (input: Input, signal: AbortSignal) => Promise<Resource>,
  input: Input,
): Resource | null {
  const [outcome, setOutcome] = useState<Outcome<Resource>>({ resource: null });

  useEffect(() => {
    const controller = new AbortController();
    const publishOutcome = (settled: Outcome<Resource>) => {
      if (!controller.signal.aborted) setOutcome(settled);
    };
    createResource(input, controller.signal).then(
      (resource) => publishOutcome({ resource }),
      (error: unknown) => publishOutcome({ error }),
    );
    return () => controller.abort();
  }, [createResource, input]);

  if ('error' in outcome) throw outcome.error;
  return outcome.resource;
}
