import { OptionSheet } from '@milepost/app/src/components/common/overlays/OptionSheet';
import { Sheet } from '@milepost/app/src/components/common/overlays/Sheet';
import '@milepost/app/src/locales/i18n';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

jest.useFakeTimers();

const FRAME_MS = 16;

/** Advances the clock frame by frame, so that React renders between the timers. */
async function advanceTime(durationMs) {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += FRAME_MS) {
    await act(() => jest.advanceTimersByTimeAsync(FRAME_MS));
  }
}

function listPresentedTitles() {
  const modals = screen.UNSAFE_getAllByType(Modal).filter((modal) => modal.props.visible);
  return modals.map((modal) => modal.props['aria-label']);
}

function NestedSheets({ isParentVisible, isChildVisible }) {
  return (
    <Sheet isVisible={isParentVisible} title="Parent">
      <Sheet isVisible={isChildVisible} title="Child" />
    </Sheet>
  );
}

test('the system back request closes an open sheet', async () => {
  const handleClose = jest.fn();
  render(<Sheet isVisible onClose={handleClose} title="Coupons" />);
  await screen.findByText('Coupons');

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(handleClose).toHaveBeenCalledTimes(1);
});

test('a closing sheet ignores a tap', async () => {
  const handleChange = jest.fn();
  const props = { options: [{ value: 1, label: 'Tyres' }], onChange: handleChange, onClose() {} };
  render(<OptionSheet isVisible {...props} />);
  await advanceTime(2000);
  screen.rerender(<OptionSheet isVisible={false} {...props} />);

  fireEvent.press(screen.getByText('Tyres'));

  expect(handleChange).not.toHaveBeenCalled();
});

test('a sheet is dismissed only after the modal above it', async () => {
  render(<NestedSheets isParentVisible isChildVisible />);
  await advanceTime(2000);

  screen.rerender(<NestedSheets isParentVisible isChildVisible={false} />);
  screen.rerender(<NestedSheets isParentVisible={false} isChildVisible={false} />);

  await advanceTime(350);
  expect(listPresentedTitles()).toEqual(['Parent']);
  await advanceTime(1000);
  expect(listPresentedTitles()).toEqual([]);
});
