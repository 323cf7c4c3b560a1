import { useEffect, useEffectEvent } from 'react';

type Handler = () => void;

const backHandlers: Handler[] = [];
const commitHandlers: Handler[] = [];

/** While `isActive`, Android's Back calls `handler` and the editor stays open. The newest wins. */
export function useBackHandler(handler: Handler, isActive = true): void {
  useRegistration(backHandlers, handler, isActive);
}

/** `handler` writes input that is not yet in the document, before a save and before closing. */
export function useCommitHandler(handler: Handler): void {
  useRegistration(commitHandlers, handler, true);
}

/** Returns false if nothing is open that Back would close first. */
export function runBackHandler(): boolean {
  const handler = backHandlers.at(-1);
  handler?.();
  return handler !== undefined;
}

export function commitPendingInput(): void {
  [...commitHandlers].forEach((handler) => handler());
}

function useRegistration(handlers: Handler[], handler: Handler, isActive: boolean): void {
  const runHandler = useEffectEvent(handler);
  useEffect(
    () => (isActive ? registerHandler(handlers, () => runHandler()) : undefined),
    [handlers, isActive],
  );
}

function registerHandler(handlers: Handler[], handler: Handler): () => void {
  handlers.push(handler);
  return () => void handlers.splice(handlers.indexOf(handler), 1);
}
