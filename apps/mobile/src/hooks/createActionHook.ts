import type { Database } from '@quiltday/storage/store';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import type { Runtime } from '../actions/runtime';
import { showFailureToast } from '../components/Toast';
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
  /** An autosave runs during typing, so it does not re-run deferred queries at once. */
  isAutosave?: boolean;
}

type ActionHook<Args extends unknown[], Result> = (
  onSuccess?: (result: Result) => void,
) => Action<Args, Result>;

/** Creates a hook that runs `action`. A thrown error shows a toast that offers Retry. */
export function createActionHook<Args extends unknown[], Result>(
  action: (runtime: Runtime, ...args: Args) => Promise<Result>,
  { failureMessage, allowsOverlap = false, isAutosave = false }: ActionHookOptions = {},
): ActionHook<Args, Result> {
  return function useAction(onSuccess) {
    const runtime = useRuntime();
    const isRunning = useRef(false);
    const mutation = useMutation({
      mutationFn: (args: Args) => action(runtime, ...args),
      meta: { isAutosave },
      onSuccess: (result) => onSuccess?.(result),
      onError: (_error, args) => showFailureToast(() => runAction(...args), failureMessage),
      onSettled: () => {
        isRunning.current = false;
      },
    });

    function runAction(...args: Args): void {
      if (isRunning.current && !allowsOverlap) return;
      isRunning.current = true;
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
