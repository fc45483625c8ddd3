import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { type DayKey, toDayKey } from '../domain/time';
import { useServices } from '../services/ServicesContext';

const MINUTE_MS = 60_000;

/** Notifies on each minute boundary, which covers midnight, and on return to the app. */
function subscribeToClock(onChange: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function scheduleTick(): void {
    timer = setTimeout(
      () => {
        onChange();
        scheduleTick();
      },
      MINUTE_MS - (Date.now() % MINUTE_MS),
    );
  }
  scheduleTick();
  const subscription = AppState.addEventListener('change', onChange);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

export function useToday(): DayKey {
  return useSyncExternalStore(subscribeToClock, () => toDayKey(new Date()));
}

export function useCurrentHour(): number {
  return useSyncExternalStore(subscribeToClock, () => new Date().getHours());
}

export function useIs24HourClock(): boolean {
  return useSyncExternalStore(subscribeToClock, useServices().locale.uses24HourClock);
}
