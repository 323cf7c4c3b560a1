import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeApi } from '../../../dev/fakeApi/createFakeApi';
import { FakeApiError } from '../../../dev/fakeApi/FakeApiError';
import { renderApp, renderScreen, restartApp } from '../../../dev/testing/renderApp';
import {
  fillField,
  pressControl,
  setNetwork,
  waitForBackgroundWork,
} from '../../../dev/testing/userActions';

function createApiWithFiles() {
  const api = createFakeApi();
  const folder = api.addNode({ name: 'Geometrie', kind: 'folder' });
  api.addNode({ name: 'Übung.txt', parentId: folder.id, content: 'Satz des Pythagoras' });
  api.addNode({ name: 'Größen.pdf', tags: ['physik'] });
  return api;
}

const renderSearch = (api = createApiWithFiles()) => renderScreen('Search', undefined, { api });

async function typeQuery(text) {
  await fillField('Name, tag or content', text);
  await waitForBackgroundWork();
}

describe('before the first key', () => {
  it('lists recent files', async () => {
    await renderSearch();

    expect(await screen.findByText('Größen.pdf')).toBeOnTheScreen();
  });

  it('explains the search in an empty drive', async () => {
    await renderSearch(createFakeApi());

    expect(await screen.findByText('Find anything')).toBeOnTheScreen();
  });

  it('offers a submitted search again after a restart', async () => {
    const app = await renderSearch();
    await typeQuery('pythagoras');
    fireEvent(screen.getByRole('searchbox'), 'submitEditing');

    await restartApp(app);
    await pressControl('Search', 'tab');

    expect(await screen.findByRole('button', { name: 'pythagoras' })).toBeOnTheScreen();
  });

  it('clears the recent searches', async () => {
    await renderSearch();
    await typeQuery('pythagoras');
    fireEvent(screen.getByRole('searchbox'), 'submitEditing');
    await typeQuery('');

    await pressControl('Clear history');

    expect(screen.queryByText('pythagoras')).toBeNull();
  });
});

describe('results', () => {
  it('shows the location and the snippet', async () => {
    await renderSearch();

    await typeQuery('pythagoras');

    expect(await screen.findByText('Satz des Pythagoras')).toBeOnTheScreen();
    expect(screen.getByText('My Files › Geometrie · just now')).toBeOnTheScreen();
  });

  it('sends one request for text that is typed without a pause', async () => {
    const { api } = await renderSearch();

    await fillField('Name, tag or content', 'py');
    await typeQuery('pythag');
    await screen.findByText('1 result');

    const searches = api.requests.filter(({ path }) => path === '/search');
    expect(searches.map(({ query }) => query.q)).toEqual(['pythag']);
  });

  it('opens a result', async () => {
    await renderSearch();
    await typeQuery('physik');

    await pressControl('Größen.pdf');

    expect(await screen.findByRole('heading', { name: 'Größen.pdf' })).toBeOnTheScreen();
  });

  it('shows a change made elsewhere on returning to the tab', async () => {
    const { api } = await renderSearch();
    await typeQuery('physik');
    await pressControl('Account', 'tab');
    api.addNode({ name: 'Physik.txt' });

    await pressControl('Search', 'tab');

    expect(await screen.findByText('2 results')).toBeOnTheScreen();
  });

  it('retries after an error', async () => {
    const { api } = await renderSearch();
    api.failNext('get', '/search', new FakeApiError(422, 'validation_failed'));
    await typeQuery('physik');

    await pressControl('Try again');

    expect(await screen.findByText('1 result')).toBeOnTheScreen();
  });
});

describe('filters', () => {
  it.each([
    ['Type', 'PDFs'],
    ['Tag', 'physik'],
  ])('filters by %s without a text', async (filter, option) => {
    await renderSearch();

    await pressControl(filter);
    await pressControl(option, 'radio');

    expect(await screen.findByText('1 result')).toBeOnTheScreen();
  });

  it('offers to clear filters that exclude every match', async () => {
    await renderSearch();
    await pressControl('Type');
    await pressControl('Images', 'radio');
    await typeQuery('physik');

    await pressControl('Clear filters');

    expect(await screen.findByText('1 result')).toBeOnTheScreen();
  });
});

it('searches cached names under a banner while offline', async () => {
  const { device } = await renderApp({ api: createApiWithFiles() });
  await screen.findByText('Größen.pdf');
  await setNetwork(device, 'offline');
  await pressControl('Search', 'tab');

  await typeQuery('groessen');

  expect(screen.getByText('Offline: only names on this device are searched.')).toBeOnTheScreen();
  expect(screen.getByText('1 result')).toBeOnTheScreen();
});
