import { createContext, use, useCallback, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { failureCode } from '../platform/failure';
import type { Services } from '../services';
import type { Settings } from '../storage';
import { toast } from './slices';
import type { Store } from './store';

export const useAppSelector = useSelector.withTypes<ReturnType<Store['getState']>>();
export const useAppDispatch = useDispatch.withTypes<Store['dispatch']>();

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('The services are not open yet');
  return services;
}

/** The current profile's mushaf and translation. */
export function useTexts() {
  const { texts } = useServices();
  return useSyncExternalStore(texts.subscribe, () => texts.current);
}

export const useMushaf = () => useTexts().mushaf;

export function useToast() {
  const dispatch = useAppDispatch();
  return useCallback(
    (text: string, problem?: boolean) => void dispatch(toast.actions.shown({ text, problem })),
    [dispatch],
  );
}

/** Gives a function that runs a change in the background, and shows a toast if it fails. */
export function useAttempt() {
  const { t } = useTranslation();
  const show = useToast();
  return useCallback(
    (change: Promise<unknown>) => void change.catch((error: unknown) => show(t(`failure.${failureCode(error)}`), true)),
    [show, t],
  );
}

export function useSettings() {
  const { library } = useServices();
  const attempt = useAttempt();
  const update = (patch: Partial<Settings>) => attempt(library.updateSettings(patch));
  return [useAppSelector((state) => state.settings), update] as const;
}
