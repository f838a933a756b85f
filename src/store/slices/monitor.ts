import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { initialMonitor } from '../../domain/monitor/state';
import { statusOf, type MonitorStatus } from '../../domain/monitor/status';

export const monitorReported = createAction<MonitorStatus>('monitorReported');

/** A mirror for screens; the monitoring service owns the state. */
export const monitorReducer = (
  status: MonitorStatus = statusOf(initialMonitor(0), 0),
  action: UnknownAction,
) => (monitorReported.match(action) ? action.payload : status);
