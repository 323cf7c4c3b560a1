import { act, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import { pressButtons } from '../../dev/testing/userActions';
import { ErrorBoundary } from './feedback/ErrorBoundary';
import { Button, FileName, OverlayProvider, Sheet, Text } from './index';

function SheetOpener({ title, children }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label={`Open ${title}`} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          {children}
        </Sheet>
      )}
    </>
  );
}

async function openTwoSheets() {
  render(
    <OverlayProvider>
      <SheetOpener title="lower">
        <SheetOpener title="upper" />
      </SheetOpener>
    </OverlayProvider>,
  );
  await pressButtons('Open lower', 'Open upper');
}

afterEach(() => jest.restoreAllMocks());

describe('Sheet', () => {
  it('hides everything below the top sheet from screen readers', async () => {
    await openTwoSheets();

    expect(screen.getByRole('heading')).toHaveTextContent('upper');
    expect(screen.queryByText('Open lower')).toBeNull();
  });

  it('closes only the top sheet on Android Back', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openTwoSheets();

    const [, handleBack] = addListener.mock.lastCall;
    act(() => void handleBack());

    expect(screen.getByRole('heading')).toHaveTextContent('lower');
  });
});

describe('FileName', () => {
  const LONG_NAME = 'Lösungen zur Klassenarbeit (2).docx';

  it('never truncates the extension of a long name', () => {
    render(<FileName name={LONG_NAME} />);

    expect(screen.getByText('(2).docx')).not.toHaveProp('numberOfLines');
  });

  it('gives screen readers the whole name', () => {
    render(<FileName name={LONG_NAME} role="heading" />);

    expect(screen.getByRole('heading')).toHaveAccessibleName(LONG_NAME);
  });
});

describe('ErrorBoundary', () => {
  it('renders its children again on retry', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => {});
    let isBroken = true;
    function Content() {
      if (isBroken) throw new Error('Rendering failed');
      return <Text>Recovered</Text>;
    }
    render(<Content />, { wrapper: ErrorBoundary });

    isBroken = false;
    await pressButtons('Try again');

    expect(screen.getByText('Recovered')).toBeOnTheScreen();
  });
});
