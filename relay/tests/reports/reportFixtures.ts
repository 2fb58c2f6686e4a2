import { randomUUID } from 'node:crypto';

import type { ReportRequest } from '@centilitre/domain';

import { INSTALL_ID, type TestRelay } from '../alerts/subscriptionFixtures';
import { STATION_ID } from '../support/feedFixtures';

export function buildReport(overrides: Partial<ReportRequest> = {}) {
  return {
    id: randomUUID(),
    installId: INSTALL_ID,
    stationId: STATION_ID,
    type: 'wrong_price',
    fuel: 'diesel',
    createdAt: '2026-10-14T10:00:00Z',
    ...overrides,
  };
}

export function postReport(relay: TestRelay, overrides: Partial<ReportRequest> = {}) {
  return relay.server.inject({ method: 'POST', url: '/reports', payload: buildReport(overrides) });
}
