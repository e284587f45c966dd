import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createErrorResponse } from '../../../../test/support/fakeApi';
import { renderApp } from '../../../../test/support/renderApp';

const ANSWER = 'Day 1\n- Kissa Aoi\nDay 2\n- Free time';
const TEXT_STOP = {
  name: 'Free time',
  time: null,
  note: '',
  address: null,
  lat: null,
  lon: null,
  isApproximate: false,
  externalRef: null,
  placeId: null,
};
const PREVIEW = {
  title: 'Tokyo in spring',
  startDate: '2100-04-03',
  dateStatus: 'stated',
  suggestedStartDates: [],
  skippedTexts: [],
  draft: {
    destination: 'Tokyo',
    flights: [],
    hotels: [],
    days: [
      {
        dayOffset: 0,
        stops: [{ ...TEXT_STOP, name: 'Kissa Aoi', lat: 35.7, lon: 139.8, isApproximate: true }],
      },
      { dayOffset: 1, stops: [TEXT_STOP] },
    ],
  },
};
const AMBIGUOUS_PREVIEW = {
  ...PREVIEW,
  startDate: null,
  dateStatus: 'ambiguous',
  suggestedStartDates: ['2100-03-04', '2100-04-03'],
};
const LIST = { id: 'list-1', name: 'Ramen', kind: 'custom', placeIds: ['place-1'] };

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function openImportScreen() {
  const app = await renderApp({
    routes: {
      'GET /lists': { lists: [LIST] },
      'GET /itineraries/prompt': ({ params }) => ({ prompt: `Prompt for ${params.listId}` }),
    },
  });
  fireEvent.press(screen.getByRole('tab', { name: 'Trips' }));
  await pressButton(/Plan with an AI assistant/);
  return app;
}

/** Saving fails, so that a test ends on this screen. The browser test covers a saved trip. */
async function shareAnswer(previewResponse) {
  const app = await renderApp({
    routes: {
      'POST /itineraries/preview': previewResponse,
      'POST /itineraries/import': createErrorResponse(500, 'internal_error'),
    },
  });
  await act(async () =>
    app.services.shareReceiver.deliverShare({ id: 'share-1', kind: 'text', text: ANSWER }),
  );
  return app;
}

it('copies the prompt with the places of the chosen list', async () => {
  const { services } = await openImportScreen();
  await pressButton(/Include my places/);
  fireEvent.press(await screen.findByRole('radio', { name: /Ramen/ }));

  await pressButton('Copy the prompt');

  await screen.findByText(/Prompt copied/);
  expect(services.clipboard.writeText).toHaveBeenCalledWith('Prompt for list-1');
});

it('asks for the answer when the field is empty', async () => {
  await openImportScreen();

  await pressButton('Preview the trip');

  expect(await screen.findByRole('alert')).toHaveTextContent(/Paste your assistant’s answer first/);
});

it('keeps an unreadable answer in the field and names the cause', async () => {
  await shareAnswer(createErrorResponse(422, 'unreadable_itinerary', { reason: 'truncated_json' }));

  expect(await screen.findByText(/The answer is cut off/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Your assistant’s answer')).toHaveProp('value', ANSWER);
});

it('marks stops that are approximate or not located', async () => {
  await shareAnswer(PREVIEW);

  expect(await screen.findByText('Approximate')).toBeOnTheScreen();
  expect(screen.getByText('Not on the map')).toBeOnTheScreen();
});

it('shows the lines that are not in the trip', async () => {
  await shareAnswer({ ...PREVIEW, skippedTexts: ['Get a Suica card.'] });

  await pressButton(/1 line isn’t in the trip/);

  expect(await screen.findByText('Get a Suica card.')).toBeOnTheScreen();
});

it('does not save before an ambiguous date is chosen', async () => {
  const { api } = await shareAnswer(AMBIGUOUS_PREVIEW);

  await pressButton('Save trip');

  expect(await screen.findByText(/Choose the first day/)).toBeOnTheScreen();
  expect(api.findRequests('POST /itineraries/import')).toEqual([]);
});

it('saves the edited name and the chosen date', async () => {
  const { api } = await shareAnswer(AMBIGUOUS_PREVIEW);
  fireEvent.changeText(await screen.findByLabelText('Trip name'), 'Ramen week');
  fireEvent.press(screen.getByRole('checkbox', { name: 'Sat, Apr 3' }));

  await pressButton('Save trip');

  await screen.findByText(/went wrong on our side/);
  expect(api.findRequests('POST /itineraries/import')[0].body).toMatchObject({
    title: 'Ramen week',
    startDate: '2100-04-03',
    draft: PREVIEW.draft,
  });
});

it('retries a failed save with the same trip id', async () => {
  const { api } = await shareAnswer(PREVIEW);
  await pressButton('Save trip');
  await screen.findByText(/went wrong on our side/);

  await pressButton('Save trip');

  await waitFor(() => expect(api.findRequests('POST /itineraries/import')).toHaveLength(2));
  const [firstRequest, secondRequest] = api.findRequests('POST /itineraries/import');
  expect(secondRequest.body.id).toBe(firstRequest.body.id);
});

it('returns from the preview to the answer', async () => {
  await shareAnswer(PREVIEW);
  await screen.findByText('Check your trip');

  await pressButton('Back');

  expect(await screen.findByLabelText('Your assistant’s answer')).toHaveProp('value', ANSWER);
});

it('asks before discarding a pasted answer', async () => {
  await openImportScreen();
  fireEvent.changeText(await screen.findByLabelText('Your assistant’s answer'), ANSWER);

  await pressButton('Back');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});
