import { createSelector } from '@reduxjs/toolkit';
import { newestFirst } from '../domain/history';
import { isConnected } from '../domain/monitor/state';
import type { RootState } from './store';

export const selectActiveCollar = (state: RootState) =>
  state.collars.find(collar => collar.isActive);

export const selectActiveFence = (state: RootState) =>
  state.fences.find(fence => fence.isActive);

/** The active collar's newest stored fix, which outlives a restart. */
export function selectLastFix(state: RootState) {
  const fixes = state.fixes[selectActiveCollar(state)?.id ?? ''];
  return fixes?.[fixes.length - 1];
}

export type RadioProblem = 'bluetoothDenied' | 'bluetoothOff' | 'noBluetooth';

export function selectRadioProblem({ device }: RootState): RadioProblem | null {
  if (device.radio === 'unsupported') {
    return 'noBluetooth';
  }
  const isRefused = device.bluetooth !== null && device.bluetooth !== 'granted';
  if (isRefused || device.radio === 'unauthorized') {
    return 'bluetoothDenied';
  }
  return device.radio === 'off' ? 'bluetoothOff' : null;
}

export type LinkProblem =
  | RadioProblem
  | 'noCollar'
  | 'connecting'
  | 'disconnected';

export function selectLinkProblem(state: RootState): LinkProblem | null {
  const collar = selectActiveCollar(state);
  if (!collar) {
    return 'noCollar';
  }
  if (isConnected(collar.state)) {
    return null;
  }
  return (
    selectRadioProblem(state) ??
    (collar.state === 'connecting' ? 'connecting' : 'disconnected')
  );
}

export function selectMapEngine({ settings, device }: RootState) {
  const automatic = device.isInChina ? 'china' : 'global';
  return settings.mapEngine === 'auto' ? automatic : settings.mapEngine;
}

export const selectHistory = createSelector(
  [(state: RootState) => state.alarms, (state: RootState) => state.commands],
  newestFirst,
);

export const selectCanUseRadio = ({ device }: RootState) =>
  device.radio === 'on' && device.bluetooth === 'granted';
