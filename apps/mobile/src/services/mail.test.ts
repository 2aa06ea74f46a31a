import { createMailService } from './mail';

jest.mock('expo-mail-composer', () => ({ composeAsync: jest.fn(), isAvailableAsync: jest.fn() }));

const { composeAsync, isAvailableAsync } = jest.requireMock('expo-mail-composer');
const MAIL = { subject: 'My diary', attachmentUri: 'file:///cache/exports/diary.csv' };
const mail = createMailService();

beforeEach(() => {
  isAvailableAsync.mockResolvedValue(true);
  composeAsync.mockResolvedValue({ status: 'sent' });
});

test('opens the composer with the subject and the attachment', async () => {
  await mail.composeMail(MAIL);
  expect(composeAsync).toHaveBeenCalledWith({ subject: MAIL.subject, attachments: [MAIL.attachmentUri] });
});

test.each(['sent', 'cancelled'])('reports the status %s only as opened', async (status) => {
  composeAsync.mockResolvedValue({ status });
  await expect(mail.composeMail(MAIL)).resolves.toBe('opened');
});

test('is unavailable without a mail account', async () => {
  isAvailableAsync.mockResolvedValue(false);
  await expect(mail.composeMail(MAIL)).resolves.toBe('unavailable');
});

test('is unavailable when the composer rejects', async () => {
  composeAsync.mockRejectedValue(new Error('No mail app.'));
  await expect(mail.composeMail(MAIL)).resolves.toBe('unavailable');
});
