import type { Database } from '@quiltday/storage/store';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import type { Runtime } from '../actions/runtime';
import { cancelRetry, hideToast, offerRetry, showErrorToast } from '../components/toasts';
import { useRuntime } from '../contexts/RuntimeContext';

interface Action<Args extends unknown[], Result> {
  run: (...args: Args) => void;
  isPending: boolean;
  hasFailed: boolean;
  /** The result of the latest run, once it has succeeded. */
  result: Result | undefined;
}

interface ActionHookOptions {
  failureMessage?: string;
  /** By default a run is ignored while another is pending, so that a double tap acts once. */
  allowsOverlap?: boolean;
  /** Marks an autosave, and names what it saves. It runs during typing, so deferred queries stay deferred. */
  autosaveKey?: string;
}

type ActionHook<Args extends unknown[], Result> = (
  onSuccess?: (result: Result) => void,
) => Action<Args, Result>;

/**
 * Creates a hook that runs `action` and reports a thrown error in a toast. Only an autosave offers Retry
 * there: any other action has its own button, and repeating it later could duplicate or delete records.
 */
export function createActionHook<Args extends unknown[], Result>(
  action: (runtime: Runtime, ...args: Args) => Promise<Result>,
  { failureMessage = 'That did not save.', allowsOverlap = false, autosaveKey }: ActionHookOptions = {},
): ActionHook<Args, Result> {
  return function useAction(onSuccess) {
    const runtime = useRuntime();
    const isRunning = useRef(false);
    const mutation = useMutation({
      mutationFn: (args: Args) => action(runtime, ...args),
      meta: { isAutosave: autosaveKey !== undefined },
      onSuccess: (result) => {
        if (autosaveKey) cancelRetry(autosaveKey);
        onSuccess?.(result);
      },
      onError: (_error, args) => {
        if (autosaveKey) offerRetry(autosaveKey, () => runAction(...args));
        else showErrorToast(`${failureMessage} Please try again.`);
      },
      onSettled: () => {
        isRunning.current = false;
      },
    });

    function runAction(...args: Args): void {
      if (isRunning.current && !allowsOverlap) return;
      isRunning.current = true;
      if (mutation.isError) hideToast('error');
      mutation.mutate(args);
    }

    return {
      run: runAction,
      isPending: mutation.isPending,
      hasFailed: mutation.isError,
      result: mutation.data,
    };
  };
}

/** `createActionHook` for one storage query, which runs in its own transaction. */
export function createWriteHook<Args extends unknown[], Result>(
  write: (db: Database, ...args: Args) => Promise<Result>,
): ActionHook<Args, Result> {
  return createActionHook(({ store }, ...args: Args) => store.write((db) => write(db, ...args)));
}
