import { MINUTE_MS } from '@centilitre/domain';
import { act, fireEvent, screen, within } from 'expo-router/testing-library';

import { buildStation } from '../../../dev/fixtures/stations';
import { RelayError } from '../../src/api/relayError';
import { createFakeServices } from '../support/fakeServices';
import { advanceTime, pressByRole, relaunchApp, renderApp } from '../support/renderApp';

const PRICE_LABEL = 'Price at the pump (optional)';
const NOTE_LABEL = 'Note (optional)';

const getSheet = () => within(screen.getByLabelText('Report a problem'));
const typeInto = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

async function chooseOption(name) {
  fireEvent.press(getSheet().getByRole('radio', { name }));
  await advanceTime();
}

async function openReportSheet(fuel = 'e10') {
  const stations = [buildStation({ prices: { diesel: 1.689, e10: 1.742 } })];
  const services = createFakeServices({ stations });
  await renderApp(`/station/35000001?fuel=${fuel}`, services);
  await pressByRole('button', 'Report');
  return services;
}

describe('report sheet', () => {
  test('a wrong price has the current fuel preselected, and needs no price', async () => {
    const { relay } = await openReportSheet();
    await pressByRole('button', 'Send');
    expect(relay.reports).toMatchObject([{ type: 'wrong_price', fuel: 'e10' }]);
    expect(screen.getByText('Report sent. Thank you!')).toBeOnTheScreen();
  });

  test.each(['1,789', '1.789', ' 1,789 € '])('"%s" is sent as 1.789', async (text) => {
    const { relay } = await openReportSheet();
    typeInto(PRICE_LABEL, text);
    await pressByRole('button', 'Send');
    expect(relay.reports).toMatchObject([{ observedPrice: 1.789 }]);
  });

  test.each([
    ['9.99', 'The price must be between €0.50 and €5.00 per litre.'],
    ['1,7,8', 'Enter a price in digits, such as 1.789.'],
  ])('the price "%s" blocks submission and names the cause', async (text, expectedMessage) => {
    const { relay } = await openReportSheet();
    typeInto(PRICE_LABEL, text);
    await pressByRole('button', 'Send');
    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(relay.reports).toEqual([]);
  });

  test.each([
    ['Out of stock', { type: 'out_of_stock', fuel: 'e10' }],
    ['Closed', { type: 'closed', fuel: null }],
  ])('"%s" takes one choice and Send', async (label, expectedReport) => {
    const { relay } = await openReportSheet();
    await chooseOption(label);
    await pressByRole('button', 'Send');
    expect(relay.reports).toMatchObject([expectedReport]);
  });

  test('a price typed under another type is not sent', async () => {
    const { relay } = await openReportSheet();
    typeInto(PRICE_LABEL, '9.99');
    await chooseOption('Closed');
    await pressByRole('button', 'Send');
    expect(relay.reports[0]).not.toHaveProperty('observedPrice');
  });

  test.each([
    [200, 1],
    [201, 0],
  ])('a note of %s emoji gives %s report', async (characterCount, expectedCount) => {
    const { relay } = await openReportSheet();
    await chooseOption('Other');
    typeInto(NOTE_LABEL, '🚗'.repeat(characterCount));
    await pressByRole('button', 'Send');
    expect(relay.reports).toHaveLength(expectedCount);
  });

  test('typed text survives closing the sheet', async () => {
    await openReportSheet();
    await chooseOption('Other');
    typeInto(NOTE_LABEL, 'Pump 3 is broken');
    await pressByRole('button', 'Close');
    await pressByRole('button', 'Report');
    expect(screen.getByLabelText(NOTE_LABEL)).toHaveDisplayValue('Pump 3 is broken');
  });

  test('a second identical report within the hour is refused', async () => {
    const { relay } = await openReportSheet();
    await pressByRole('button', 'Send');
    await pressByRole('button', 'Report');
    await pressByRole('button', 'Send');
    expect(screen.getByText('Already reported, thank you')).toBeOnTheScreen();
    expect(relay.reports).toHaveLength(1);
  });

  test('full storage is told, and the typed price is kept', async () => {
    const { storage } = await openReportSheet();
    typeInto(PRICE_LABEL, '1,8');
    storage.capacityBytes = 0;
    await pressByRole('button', 'Send');
    expect(screen.getByText('Report not saved')).toBeOnTheScreen();
    expect(screen.getByLabelText(PRICE_LABEL)).toHaveDisplayValue('1,8');
  });

  test('an offline report is announced as queued', async () => {
    const { connectivity } = await openReportSheet();
    connectivity.setConnected(false);
    await pressByRole('button', 'Send');
    expect(screen.getByText(/Report queued/)).toBeOnTheScreen();
  });
});

describe('my reports', () => {
  async function listRejectedReport() {
    const services = await openReportSheet();
    services.relay.error = new RelayError('refused', 400);
    await pressByRole('button', 'Send');
    services.relay.error = null;
    return relaunchApp('/reports', services);
  }

  test('a fresh install has no reports', async () => {
    await renderApp('/reports');
    expect(screen.getByText('No reports')).toBeOnTheScreen();
  });

  test('a queued report becomes sent on reconnection', async () => {
    const { connectivity } = await openReportSheet();
    connectivity.setConnected(false);
    await pressByRole('button', 'Send');
    await pressByRole('button', 'View');
    expect(screen.getByText('Queued')).toBeOnTheScreen();
    act(() => connectivity.setConnected(true));
    await advanceTime();
    expect(screen.getByText('Sent')).toBeOnTheScreen();
  });

  test('a report is retried while the app stays open', async () => {
    const { relay } = await openReportSheet();
    relay.error = new RelayError('unavailable', 503);
    await pressByRole('button', 'Send');
    relay.error = null;
    await advanceTime(MINUTE_MS);
    expect(relay.reports).toHaveLength(1);
  });

  test('a failed report can be resent', async () => {
    await listRejectedReport();
    await pressByRole('button', 'Resend');
    expect(screen.getByText('Sent')).toBeOnTheScreen();
  });

  test('removing a failed report can be undone', async () => {
    await listRejectedReport();
    await pressByRole('button', 'Remove');
    expect(screen.queryByText('Failed')).toBeNull();
    await pressByRole('button', 'Undo');
    expect(screen.getByText('Failed')).toBeOnTheScreen();
  });

  test('Settings counts the reports that failed', async () => {
    await relaunchApp('/settings', await listRejectedReport());
    expect(screen.getByRole('button', { name: /My reports/ })).toHaveTextContent(/1 failed/);
  });
});
