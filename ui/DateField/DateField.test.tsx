import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { renderUi } from '@/test/ui/renderUi';

import { DateField } from '.';

afterEach(() => jest.restoreAllMocks());

test('DateField reports the date and closes the picker when a date is picked', async () => {
  const onChange = jest.fn();
  await renderUi(<DateField label="Due" value="2027-01-18" onChange={onChange} />);
  await userEvent.press(screen.getByRole('button', { name: 'Due, Mon 18 Jan 2027' }));
  await fireEvent.changeText(screen.getByLabelText('Due'), '2027-02-12');
  expect(onChange).toHaveBeenCalledWith('2027-02-12');
  expect(screen.queryByLabelText('Due')).toBeNull();
});

test('DateField offers the highlighted date on iOS when it is empty', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  const onChange = jest.fn();
  await renderUi(
    <DateField label="Due" value={null} minimumDate="2100-01-01" onChange={onChange} />,
  );
  await userEvent.press(screen.getByRole('button', { name: 'Due, Choose a date' }));
  await userEvent.press(screen.getByRole('button', { name: 'Choose Fri 1 Jan 2100' }));
  expect(onChange).toHaveBeenCalledWith('2100-01-01');
});
