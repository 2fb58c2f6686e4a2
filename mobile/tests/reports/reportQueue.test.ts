import { randomUUID } from 'node:crypto';

import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@centilitre/domain';

import { RelayError } from '../../src/api/relayError';
import { loadRuntime } from '../../src/runtime/runtime';
import { enqueueReport, listReports } from '../../src/store/reportsStore';
import { deliverReport, flushReportQueue, resendReport } from '../../src/sync/reportQueue';
import { createFakeServices } from '../support/fakeServices';

const MAX_REPORT_COUNT = 100;

let services, runtime, sendReport;

beforeEach(async () => {
  services = createFakeServices();
  sendReport = jest.spyOn(services.relay, 'sendReport');
  runtime = await loadRuntime(services);
});

function buildReport(changes = {}) {
  const createdAt = new Date().toISOString();
  const report = { stationId: '35000001', type: 'out_of_stock', fuel: 'diesel' };
  return { id: randomUUID(), createdAt, ...report, ...changes };
}

async function submitReport(changes) {
  const report = buildReport(changes);
  await enqueueReport(runtime, report);
  await flushReportQueue(runtime);
  return report;
}

async function flushAfter(delayMs) {
  await jest.advanceTimersByTimeAsync(delayMs);
  await flushReportQueue(runtime);
}

async function failReport() {
  services.relay.error = new RelayError('unavailable', 503);
  const report = await submitReport();
  await flushAfter(5 * MINUTE_MS);
  await flushAfter(5 * MINUTE_MS);
  services.relay.error = null;
  return report;
}

async function fillList() {
  for (let index = 0; index < MAX_REPORT_COUNT; index++) {
    await enqueueReport(runtime, buildReport({ stationId: String(index) }));
  }
}

describe('attempts', () => {
  test('being offline uses no attempt', async () => {
    services.connectivity.setConnected(false);
    await submitReport();
    await flushAfter(HOUR_MS);
    expect(listReports(runtime)).toMatchObject([{ status: 'queued', attemptCount: 0 }]);
  });

  test('a connection lost during the request uses no attempt', async () => {
    sendReport.mockImplementationOnce(async () => {
      services.connectivity.setConnected(false);
      throw new RelayError('Network Error');
    });
    await submitReport();
    expect(listReports(runtime)).toMatchObject([{ status: 'queued', attemptCount: 0 }]);
  });

  test.each([null, 429, 500, 503])('status %s fails after three attempts', async (status) => {
    services.relay.error = new RelayError('request failed', status);
    await submitReport();
    for (let index = 0; index < 4; index++) await flushAfter(5 * MINUTE_MS);
    expect(sendReport).toHaveBeenCalledTimes(3);
    expect(listReports(runtime)).toMatchObject([{ status: 'failed', failure: 'unavailable' }]);
  });

  test('a retry waits for its delay', async () => {
    services.relay.error = new RelayError('unavailable', 503);
    await submitReport();
    await flushAfter(9 * SECOND_MS);
    expect(sendReport).toHaveBeenCalledTimes(1);
    await flushAfter(SECOND_MS);
    expect(sendReport).toHaveBeenCalledTimes(2);
  });

  test.each([
    [400, 'invalid_request', 'rejected'],
    [409, 'duplicate_report', 'duplicate'],
  ])('status %s fails at once', async (status, code, failure) => {
    services.relay.error = new RelayError('refused', status, code);
    await submitReport();
    expect(listReports(runtime)).toMatchObject([{ status: 'failed', failure }]);
  });

  test('a failed report is resent under the same id', async () => {
    const report = await failReport();
    expect(await resendReport(runtime, report)).toBe('sent');
    expect(services.relay.reports).toMatchObject([{ id: report.id }]);
  });

  test('concurrent flushes send a report once', async () => {
    await enqueueReport(runtime, buildReport());
    await Promise.all([flushReportQueue(runtime), flushReportQueue(runtime)]);
    expect(sendReport).toHaveBeenCalledTimes(1);
  });

  test('a report that a slow relay has not confirmed is still queued', async () => {
    services.relay.delay = new Promise(() => undefined);
    const report = buildReport();
    await enqueueReport(runtime, report);
    const status = deliverReport(runtime, report.id);
    await jest.advanceTimersByTimeAsync(3 * SECOND_MS);
    expect(await status).toBe('queued');
  });

  test('a closed runtime sends nothing', async () => {
    await enqueueReport(runtime, buildReport());
    await runtime.close();
    await flushReportQueue(runtime);
    expect(sendReport).not.toHaveBeenCalled();
  });
});

describe('hourly limit', () => {
  test.each([
    [HOUR_MS - 1, 'hourlyLimit'],
    [HOUR_MS, null],
  ])('the same report after %s ms gets the refusal %s', async (delayMs, expectedRefusal) => {
    await submitReport();
    jest.advanceTimersByTime(delayMs);
    expect(await enqueueReport(runtime, buildReport())).toBe(expectedRefusal);
  });

  test.each([{ stationId: '35000002' }, { type: 'wrong_price' }, { fuel: 'e10' }, { fuel: null }])(
    'a report that differs by %o is accepted',
    async (changes) => {
      await submitReport();
      expect(await enqueueReport(runtime, buildReport(changes))).toBeNull();
    },
  );

  test('a failed report is not resent after its replacement', async () => {
    const failedReport = await failReport();
    const replacement = await submitReport();
    await resendReport(runtime, failedReport);
    expect(services.relay.reports).toMatchObject([{ id: replacement.id }]);
  });
});

describe('storage', () => {
  test('a queued report is sent after a restart', async () => {
    const report = buildReport();
    await enqueueReport(runtime, report);
    await flushReportQueue(await loadRuntime(services));
    expect(services.relay.reports).toMatchObject([report]);
  });

  test('a full list drops its oldest sent report', async () => {
    await fillList();
    await flushReportQueue(runtime);
    await submitReport();
    expect(listReports(runtime)).toHaveLength(MAX_REPORT_COUNT);
    expect(listReports(runtime).at(-1).report.stationId).toBe('1');
  });

  test('a list full of unsent reports refuses another', async () => {
    await fillList();
    expect(await enqueueReport(runtime, buildReport())).toBe('listFull');
  });

  test('a corrupt report loses only itself', async () => {
    await submitReport();
    const validReport = await submitReport({ stationId: '35000002' });
    await runtime.close();
    const { values } = services.storage;
    values.set('store/reports', values.get('store/reports').replace('35000001', 'corrupt'));
    expect(listReports(await loadRuntime(services))).toMatchObject([{ report: validReport }]);
  });
});
