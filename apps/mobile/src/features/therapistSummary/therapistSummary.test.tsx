import { buildEntry, buildInfluence } from '@leeward/core/src/store/localData/testing/testRecords';
import { buildAttempt, buildStep } from '@leeward/core/src/testing/recoveryRecords';
import { createInMemoryServices, type InMemoryServices } from '@leeward/dev/stand-ins/createInMemoryServices';
import { fireEvent, screen } from '@testing-library/react-native';

import { openRecoveryTool } from '../../testing/openRecoveryTool';
import { pressControl, renderApp } from '../../testing/renderApp';

const INFLUENCE = buildInfluence(1, '<img> influence');
const STORED_VALUES = {
  influences: [INFLUENCE],
  'diary/2027-01': [buildEntry(1, { note: '<img> private note', influenceIds: [INFLUENCE.id] })],
  exposureSteps: [buildStep(0, { situation: '<img> situation' })],
  'exposureAttempts/2027-01': [buildAttempt(1, { prediction: 'private prediction' })],
};

async function openSummary(services = createInMemoryServices()) {
  await renderApp({ services, storedValues: STORED_VALUES });
  await openRecoveryTool('Summary for your doctor');
  return services;
}

async function createDocument({ files }: InMemoryServices) {
  await pressControl('Create PDF');
  return files.values.get('exports/leeward-summary-2027-01-08.pdf');
}

test('opens the share sheet with the PDF', async () => {
  const { sharing } = await openSummary();
  await pressControl('Create PDF');
  expect(sharing.sharedFiles).toEqual([
    { uri: expect.stringMatching(/\.pdf$/), mimeType: 'application/pdf' },
  ]);
});

test('opens no second share sheet when the screen becomes visible again during the first', async () => {
  const { sharing } = await openSummary();
  const shareFile = jest.spyOn(sharing, 'shareFile').mockReturnValue(new Promise(() => undefined));
  await pressControl('Create PDF');

  await pressControl('Help now');
  await pressControl('Close');

  expect(shareFile).toHaveBeenCalledTimes(1);
});

test('leaves out notes and predictions by default', async () => {
  expect(await createDocument(await openSummary())).not.toContain('private');
});

test('does not report zero attacks for a period without entries', async () => {
  const services = await renderApp();
  await openRecoveryTool('Summary for your doctor');

  expect(await createDocument(services)).toContain('<strong>–</strong>Panic attacks');
});

test('escapes the user’s text', async () => {
  const services = await openSummary();
  await pressControl('Include my notes', 'switch');
  const html = await createDocument(services);
  for (const text of ['influence', 'situation', 'private note'])
    expect(html).toContain(`&#60;img&#62; ${text}`);
});

test('reports a PDF that could not be written', async () => {
  const { files } = await openSummary();
  files.failWrites(() => true);
  await pressControl('Create PDF');
  expect(screen.getByText(/^Couldn’t create or share the PDF/)).toBeOnTheScreen();
});

test('offers no PDF while part of the diary is unreadable', async () => {
  const services = createInMemoryServices();
  services.storage.failReads((key) => key === 'diary/2027-01');
  await openSummary(services);
  expect(screen.getByText('Some of your data couldn’t be loaded')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Create PDF' })).not.toBeOnTheScreen();
});

test('shows the busy state before it renders the document', async () => {
  const { documents } = await openSummary();
  const createPdf = jest.spyOn(documents, 'createPdf');

  fireEvent.press(screen.getByRole('button', { name: 'Create PDF' }));

  expect(screen.getByRole('button', { name: 'Create PDF' })).toBeBusy();
  expect(createPdf).not.toHaveBeenCalled();
});
