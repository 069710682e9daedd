import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { navigationRef } from '@/app/navigation/navigationRef';
import { buildJob, STREET } from '@/dev/fakes/server/records';
import { dropNextReply } from '@/dev/testing/replyInterception';
import { launchTestApp, pressControl } from '@/dev/testing/testPhone';
import type { ApiSchemas } from '@/types/models';
import type { WorkerStackParamList } from '@/types/navigation';

const DESCRIPTION = 'Water leak by the breaker panel';
const OFFLINE_MESSAGE = 'Connection needed to submit a ticket';

async function launchOnForm(
  jobs: ApiSchemas['Job'][] = [],
  prefill?: WorkerStackParamList['NewTicket'],
) {
  const phone = await launchTestApp({ jobs });
  await screen.findByRole('tab', { name: 'Home' });
  act(() => navigationRef.navigate('NewTicket', prefill));
  await phone.waitUntilSynchronized();
  return phone;
}

async function submitDescription(description: string) {
  fireEvent.changeText(screen.getByLabelText('Description'), description);
  await pressControl('button', 'Submit ticket');
}

async function submitAndDropReply() {
  dropNextReply('POST /api/tickets');
  await submitDescription(DESCRIPTION);
  await screen.findByText(OFFLINE_MESSAGE);
}

async function choosePhotoSource(source: 'camera' | 'library') {
  await pressControl('button', 'Add photo');
  await pressControl('button', `Add photo from ${source}`);
}

async function addPhotos(...sources: ('camera' | 'library')[]) {
  for (const [index, source] of sources.entries()) {
    await choosePhotoSource(source);
    await screen.findByLabelText(`Photo ${index + 1}`);
  }
}

function waitForTicketScreen() {
  return screen.findByRole('heading', { name: 'Ticket' });
}

describe('fields', () => {
  it.each([
    ['no text', '', 'Enter at least 10 characters'],
    ['9 characters and padding', '  123456789  ', 'Enter at least 10 characters'],
    ['9 emoji', '🔧'.repeat(9), 'Enter at least 10 characters'],
    ['2001 characters', 'a'.repeat(2001), 'Use at most 2000 characters'],
  ])('rejects a description of %s', async (_name, description, expectedError) => {
    await launchOnForm();

    await submitDescription(description);

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  });

  it.each([10, 2000])('accepts a description of %i code points', async (length) => {
    const { server } = await launchOnForm();
    const description = '🔧'.repeat(length);

    await submitDescription(description);
    await waitForTicketScreen();

    expect(server.state.tickets).toMatchObject([{ description }]);
  });

  it('submits the values of the route parameters', async () => {
    const job = buildJob();
    const prefill = { category: 'other', jobId: job.id, description: DESCRIPTION } as const;
    const { server } = await launchOnForm([job], prefill);

    await pressControl('button', 'Submit ticket');
    await waitForTicketScreen();

    expect(server.state.tickets).toMatchObject([prefill]);
  });

  it('submits the chosen category and job', async () => {
    const job = buildJob();
    const { server } = await launchOnForm([job]);
    await pressControl('radio', 'Payment');
    await pressControl('button', /^Job:/);
    await pressControl('radio', /Electrical · Lawnton/);

    await submitDescription(DESCRIPTION);
    await waitForTicketScreen();

    expect(server.state.tickets).toMatchObject([{ category: 'payment', jobId: job.id }]);
  });

  it('leaves no street on the phone once a job in the picker has ended', async () => {
    const job = buildJob();
    const phone = await launchOnForm([job]);
    await pressControl('button', /^Job:/);
    await screen.findByRole('radio', { name: /Electrical · Lawnton/ });

    phone.server.publishJob(job, { state: 'cancelled', addressFull: null, lat: null, lng: null });

    await waitFor(async () => expect(await phone.dumpDatabase()).not.toContain(STREET));
  });

  it('asks before discarding typed text', async () => {
    await launchOnForm();
    fireEvent.changeText(screen.getByLabelText('Description'), 'Water');

    await pressControl('button', 'Close');

    expect(await screen.findByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('photos', () => {
  it('uploads the photos that were not removed', async () => {
    const { server } = await launchOnForm();
    await addPhotos('camera', 'library', 'library');
    await pressControl('button', 'Remove photo 2');

    await submitDescription(DESCRIPTION);
    await waitForTicketScreen();

    expect(server.state.tickets[0]?.photoUrls).toHaveLength(2);
  });

  it('deletes the file of every picked photo once the ticket is sent', async () => {
    const { services } = await launchOnForm();
    const deletePhotos = jest.spyOn(services.temporaryFiles, 'deletePhotos');
    await addPhotos('camera', 'library');
    await pressControl('button', 'Remove photo 1');

    await submitDescription(DESCRIPTION);

    const expectedUris = ['file:///photos/1.jpg', 'file:///photos/2.jpg'];
    await waitFor(() => expect(deletePhotos.mock.calls).toEqual([[expectedUris]]));
  });

  it('shows the photos again when the choice of a source is cancelled', async () => {
    await launchOnForm();
    await addPhotos('camera');
    await pressControl('button', 'Add photo');

    await pressControl('button', 'Cancel');

    expect(await screen.findByLabelText('Photo 1')).toBeOnTheScreen();
  });

  it('offers no fourth photo', async () => {
    await launchOnForm();

    await addPhotos('camera', 'camera', 'camera');

    expect(screen.queryByRole('button', { name: /^Add photo/ })).toBeNull();
  });

  it('offers the settings when camera permission is denied', async () => {
    const { services } = await launchOnForm();
    services.photoPicker.setNextResult({ status: 'permission_denied' });

    await choosePhotoSource('camera');
    await pressControl('button', 'Open settings');

    await waitFor(() => expect(services.systemSettings.openedPages).toEqual(['app']));
  });

  it('explains an image that the phone cannot decode', async () => {
    const { services } = await launchOnForm();
    jest.spyOn(services.photoPicker, 'pickPhotos').mockRejectedValue(new Error('Decoding failed'));

    await choosePhotoSource('library');

    expect(await screen.findByText(/photo couldn’t be opened/)).toBeOnTheScreen();
  });

  it.each([
    [400, 'validation_failed', 'Photo 2 isn’t a picture we can open. Remove it and try again.'],
    [413, 'payload_too_large', 'Photo 2 is larger than 5 MB. Remove it and try again.'],
  ] as const)('names the photo of a %i refusal', async (status, code, expectedError) => {
    const { server } = await launchOnForm();
    server.overrideRoute('POST /api/tickets', {
      status,
      code,
      errors: [{ path: 'photos.1', message: '' }],
    });
    await addPhotos('camera', 'library');

    await submitDescription(DESCRIPTION);

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
  });
});

describe('failed uploads', () => {
  it('keeps the form without a connection', async () => {
    const phone = await launchOnForm();
    await addPhotos('camera');
    phone.setSignal(false);

    await submitDescription(DESCRIPTION);
    await screen.findByText(OFFLINE_MESSAGE);

    expect(screen.getByLabelText('Description')).toHaveDisplayValue(DESCRIPTION);
    expect(screen.getByLabelText('Photo 1')).toBeOnTheScreen();
  });

  it('creates one ticket when the first response is lost', async () => {
    const { server } = await launchOnForm();
    await submitAndDropReply();

    await pressControl('button', 'Submit ticket');
    await waitForTicketScreen();

    expect(server.state.tickets).toMatchObject([{ description: DESCRIPTION, messages: [] }]);
  });

  it('drafts a reply from a description that was edited after a lost response', async () => {
    await launchOnForm();
    await submitAndDropReply();

    await submitDescription('The floor is wet');
    await pressControl('button', 'View ticket');

    expect(await screen.findByLabelText('Reply to support')).toHaveDisplayValue('The floor is wet');
  });

  it('warns that the ticket may lack a photo added after a lost response', async () => {
    await launchOnForm();
    await submitAndDropReply();
    await addPhotos('camera');

    await pressControl('button', 'Submit ticket');

    expect(await screen.findByText(/may not have your later changes/)).toBeOnTheScreen();
  });
});
