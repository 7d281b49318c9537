import { Sheet } from '@milepost/app/src/components/common/overlays/Sheet';
import '@milepost/app/src/locales/i18n';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal } from 'react-native';

jest.useFakeTimers();

test('the system back request closes an open sheet', async () => {
  const handleClose = jest.fn();
  render(<Sheet isVisible onClose={handleClose} title="Coupons" />);
  await screen.findByText('Coupons');

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(handleClose).toHaveBeenCalledTimes(1);
});
